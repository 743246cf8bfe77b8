import { defineMessages } from '../defineMessages';

export const grouping = defineMessages({
  ko: {
    method: '정해진 규칙으로 계산한 점수가 낮은 순서예요.',
    emptyTitle: '관심종목을 추가하면 표정별로 나눠드려요',
    emptyBody: '종목 옆의 별을 누르면 추가돼요.',
    withoutStage: '표정이 없는 종목',
    none: '없음',
  },
  en: {
    method: 'Sorted by score, lowest first, using fixed rules.',
    emptyTitle: 'Add favourites to see them sorted',
    emptyBody: 'Tap the star beside any stock.',
    withoutStage: 'Without a stage',
    none: 'None',
  },
  ja: {
    method: '決まったルールで計算したスコアの低い順です。',
    emptyTitle: 'お気に入りを追加すると表情別に分類します',
    emptyBody: '銘柄の横の星をタップすると追加できます。',
    withoutStage: '表情のない銘柄',
    none: 'なし',
  },
  zh: {
    method: '按固定规则计算得分，由低到高排列。',
    emptyTitle: '添加自选股后即可按表情归类',
    emptyBody: '点按股票旁的星标即可添加。',
    withoutStage: '暂无表情',
    none: '无',
  },
});
