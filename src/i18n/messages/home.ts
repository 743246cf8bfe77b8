import { defineMessages } from '../defineMessages';

export const home = defineMessages({
  ko: {
    tab: { KOSPI: '코스피', KOSDAQ: '코스닥', ETF: 'ETF', favorites: '관심종목' },
    addFavorite: '%{name} 관심종목에 추가',
    removeFavorite: '%{name} 관심종목에서 삭제',
    emptyFavoritesTitle: '별을 눌러 관심종목을 모아보세요',
    emptyFavoritesBody: '표정을 한곳에서 보고, 공포 단계에 들어서면 알림도 받아요.',
    findStock: '종목 검색',
  },
  en: {
    tab: { KOSPI: 'KOSPI', KOSDAQ: 'KOSDAQ', ETF: 'ETF', favorites: 'Favorites' },
    addFavorite: 'Add %{name} to Favorites',
    removeFavorite: 'Remove %{name} from Favorites',
    emptyFavoritesTitle: 'Star a stock to track it',
    emptyFavoritesBody: 'See their faces together, and get an alert when one enters Fear.',
    findStock: 'Search stocks',
  },
  ja: {
    tab: { KOSPI: 'KOSPI', KOSDAQ: 'KOSDAQ', ETF: 'ETF', favorites: 'お気に入り' },
    addFavorite: '%{name}をお気に入りに追加',
    removeFavorite: '%{name}をお気に入りから削除',
    emptyFavoritesTitle: '星を付けて銘柄を登録しましょう',
    emptyFavoritesBody: '表情をまとめて確認でき、恐怖に入ると通知が届きます。',
    findStock: '銘柄を検索',
  },
  zh: {
    tab: { KOSPI: 'KOSPI', KOSDAQ: 'KOSDAQ', ETF: 'ETF', favorites: '自选' },
    addFavorite: '将%{name}加入自选',
    removeFavorite: '将%{name}移出自选',
    emptyFavoritesTitle: '点亮星标即可关注股票',
    emptyFavoritesBody: '集中查看表情，进入恐惧阶段时还会收到提醒。',
    findStock: '搜索股票',
  },
});
