import { defineMessages } from '../defineMessages';

export const quote = defineMessages({
  ko: {
    session: {
      REGULAR: '장중 %{time} 기준',
      AFTER_MARKET: '애프터마켓 %{time} 기준',
      FINAL: '%{date} 최종가 기준',
    },
    up: '%{percent}% 상승',
    down: '%{percent}% 하락',
    unchanged: '보합',
    offline: '오프라인 – %{date} 기준 데이터',
    halted: '거래정지',
    asOf: '%{date} 기준',
  },
  en: {
    session: {
      REGULAR: 'As of %{time} KST, in session',
      AFTER_MARKET: 'As of %{time} KST, after-market',
      FINAL: 'Last price on %{date}',
    },
    up: 'up %{percent}%',
    down: 'down %{percent}%',
    unchanged: 'unchanged',
    offline: 'Offline – data as of %{date}',
    halted: 'Halted',
    asOf: 'As of %{date}',
  },
  ja: {
    session: {
      REGULAR: '取引時間中 %{time}時点',
      AFTER_MARKET: '時間外 %{time}時点',
      FINAL: '%{date}の最終価格',
    },
    up: '%{percent}%上昇',
    down: '%{percent}%下落',
    unchanged: '変わらず',
    offline: 'オフライン – %{date}時点のデータ',
    halted: '売買停止',
    asOf: '%{date}時点',
  },
  zh: {
    session: {
      REGULAR: '盘中 截至韩国时间%{time}',
      AFTER_MARKET: '盘后 截至韩国时间%{time}',
      FINAL: '%{date}最终价',
    },
    up: '上涨%{percent}%',
    down: '下跌%{percent}%',
    unchanged: '持平',
    offline: '离线 – 数据截至%{date}',
    halted: '停牌',
    asOf: '截至%{date}',
  },
});
