import { defineMessages } from '../defineMessages';

export const feature = defineMessages({
  ko: {
    name: { AI: 'AI 분석', '3D': '3D 분석', FULLSCREEN: '전체 화면 지표', HISTORY: '신호 기록' },
    description: {
      AI: '관심종목을 표정별로 봐요',
      '3D': '일봉, 주봉, 월봉을 겹쳐 봐요',
      FULLSCREEN: '차트와 지표를 크게 펼쳐 봐요',
      HISTORY: '표정이 바뀐 뒤의 가격을 돌아봐요',
    },
  },
  en: {
    name: {
      AI: 'AI Analysis',
      '3D': '3D Analysis',
      FULLSCREEN: 'Full-Screen Indicator',
      HISTORY: 'Signal History',
    },
    description: {
      AI: 'Your Favorites, sorted into the six faces',
      '3D': 'Daily, weekly and monthly charts in layers',
      FULLSCREEN: 'A large chart with the indicators you choose',
      HISTORY: 'What followed each past change of face',
    },
  },
  ja: {
    name: { AI: 'AI分析', '3D': '3D分析', FULLSCREEN: '全画面指標', HISTORY: 'シグナル履歴' },
    description: {
      AI: 'お気に入りを6つの表情に分類します',
      '3D': '日足・週足・月足を重ねて表示します',
      FULLSCREEN: 'チャートと指標を大きく表示します',
      HISTORY: '表情が変わった後の値動きを振り返ります',
    },
  },
  zh: {
    name: { AI: 'AI分析', '3D': '3D分析', FULLSCREEN: '全屏指标', HISTORY: '信号历史' },
    description: {
      AI: '把自选股按六种表情归类',
      '3D': '叠加查看日线、周线和月线',
      FULLSCREEN: '放大查看图表和指标',
      HISTORY: '回顾每次表情变化后的涨跌',
    },
  },
});
