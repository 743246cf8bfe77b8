import { defineMessages } from '../defineMessages';

export const common = defineMessages({
  ko: {
    appName: '종목표정',
    back: '뒤로',
    close: '닫기',
    cancel: '취소',
    retry: '다시 시도',
    loading: '불러오는 중',
    loadFailedTitle: '불러오지 못했어요',
    loadFailedBody: '인터넷 연결을 확인하고 다시 시도해 주세요.',
    saveFailed: '저장하지 못했어요. 기기 저장 공간을 확인해 주세요.',
    disclaimer:
      '과거 가격과 거래량을 분석한 참고 정보이며 투자 권유가 아닙니다. 투자 판단과 그 결과에 대한 책임은 이용자에게 있습니다.',
  },
  en: {
    appName: 'Pyojeong',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Try again',
    loading: 'Loading',
    loadFailedTitle: 'Couldn’t load this',
    loadFailedBody: 'Check your connection and try again.',
    saveFailed: 'Couldn’t save. Check your device’s storage.',
    disclaimer:
      'This is reference information based on past prices and volume, not investment advice. You are responsible for your investment decisions and their results.',
  },
  ja: {
    appName: 'Pyojeong',
    back: '戻る',
    close: '閉じる',
    cancel: 'キャンセル',
    retry: '再試行',
    loading: '読み込み中',
    loadFailedTitle: '読み込めませんでした',
    loadFailedBody: '接続を確認して、もう一度お試しください。',
    saveFailed: '保存できませんでした。端末の空き容量をご確認ください。',
    disclaimer:
      '過去の価格と出来高を分析した参考情報であり、投資の勧誘ではありません。投資判断とその結果の責任は利用者にあります。',
  },
  zh: {
    appName: 'Pyojeong',
    back: '返回',
    close: '关闭',
    cancel: '取消',
    retry: '重试',
    loading: '加载中',
    loadFailedTitle: '加载失败',
    loadFailedBody: '请检查网络连接后重试。',
    saveFailed: '保存失败，请检查设备存储空间。',
    disclaimer:
      '本信息基于历史价格和成交量分析，仅供参考，不构成投资建议。投资决策及其结果由用户自行承担。',
  },
});
