import { defineMessages } from '../defineMessages';

export const timeframe = defineMessages({
  ko: {
    label: '기간',
    name: { D: '일봉', W: '주봉', M: '월봉' },
    shortName: { D: '일봉', W: '주봉', M: '월봉' },
    horizon: { D: '짧게 보면', W: '몇 달을 보면', M: '길게 보면' },
    sentenceOpening: { D: '최근', W: '몇 달을 보면', M: '길게 보면' },
    evidence: { D: '일봉 %{figure}', W: '주봉 %{figure}', M: '월봉 %{figure}' },
    candlesAgo: {
      D: '%{candleCount}거래일 전',
      W: '%{candleCount}주 전',
      M: '%{candleCount}개월 전',
    },
    latestCandle: { D: '최근 거래일', W: '최근 주', M: '최근 달' },
  },
  en: {
    label: 'Timeframe',
    name: { D: 'Daily', W: 'Weekly', M: 'Monthly' },
    shortName: { D: 'Day', W: 'Week', M: 'Month' },
    horizon: { D: 'Short term', W: 'Mid term', M: 'Long term' },
    sentenceOpening: { D: 'Lately,', W: 'Over months,', M: 'Over the long run,' },
    evidence: { D: 'daily: %{figure}', W: 'weekly: %{figure}', M: 'monthly: %{figure}' },
    candlesAgo: { D: '%{candleCount}d ago', W: '%{candleCount}w ago', M: '%{candleCount}mo ago' },
    latestCandle: { D: 'latest day', W: 'latest week', M: 'latest month' },
  },
  ja: {
    label: '期間',
    name: { D: '日足', W: '週足', M: '月足' },
    shortName: { D: '日足', W: '週足', M: '月足' },
    horizon: { D: '短期', W: '中期', M: '長期' },
    sentenceOpening: { D: '最近、', W: '数か月で見ると、', M: '長期で見ると、' },
    evidence: { D: '日足 %{figure}', W: '週足 %{figure}', M: '月足 %{figure}' },
    candlesAgo: { D: '%{candleCount}営業日前', W: '%{candleCount}週前', M: '%{candleCount}か月前' },
    latestCandle: { D: '直近の営業日', W: '直近の週', M: '直近の月' },
  },
  zh: {
    label: '周期',
    name: { D: '日线', W: '周线', M: '月线' },
    shortName: { D: '日线', W: '周线', M: '月线' },
    horizon: { D: '短期', W: '中期', M: '长期' },
    sentenceOpening: { D: '最近', W: '从几个月看，', M: '从长期看，' },
    evidence: { D: '日线 %{figure}', W: '周线 %{figure}', M: '月线 %{figure}' },
    candlesAgo: {
      D: '%{candleCount}个交易日前',
      W: '%{candleCount}周前',
      M: '%{candleCount}个月前',
    },
    latestCandle: { D: '最近交易日', W: '最近一周', M: '最近一月' },
  },
});
