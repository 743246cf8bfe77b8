import { defineMessages } from '../defineMessages';

export const ads = defineMessages({
  ko: {
    label: '광고',
    banner: '구독하면 모든 기능을 광고 없이 써요',
    lessonTitle: '지표 하나 알아보기',
    countdown: '%{secondCount}초 뒤에 개미를 받아요',
    claim: '개미 받기',
    close: '광고 닫기',
  },
  en: {
    label: 'Ad',
    banner: 'Subscribe for every feature, without ads',
    lessonTitle: 'Meet an indicator',
    countdown: 'Ants in %{secondCount} s',
    claim: 'Collect Ants',
    close: 'Close ad',
  },
  ja: {
    label: '広告',
    banner: '登録すると全機能を広告なしで使えます',
    lessonTitle: '指標をひとつ知ろう',
    countdown: 'あと%{secondCount}秒でアリを受け取れます',
    claim: 'アリを受け取る',
    close: '広告を閉じる',
  },
  zh: {
    label: '广告',
    banner: '订阅即可无广告使用全部功能',
    lessonTitle: '认识一项指标',
    countdown: '%{secondCount}秒后可领取蚂蚁',
    claim: '领取蚂蚁',
    close: '关闭广告',
  },
});
