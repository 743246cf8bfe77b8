import { defineMessages } from '../defineMessages';

export const alerts = defineMessages({
  ko: {
    title: '공포 알림',
    entered: '%{name}, %{stage} 단계에 들어섰어요',
    enteredIntraday: '%{name}, 장중 %{stage} 단계에 들어섰어요',
    more: '외 %{alertCount}개 종목',
    permissionDenied: '알림 권한이 꺼져 있어 앱 안에서만 알려드려요.',
    openSystemSettings: '기기 설정 열기',
  },
  en: {
    title: 'Fear alert',
    entered: '%{name} entered %{stage}',
    enteredIntraday: '%{name} entered %{stage} during the session',
    more: 'and %{alertCount} more',
    permissionDenied: 'Notifications are off, so alerts show only in the app.',
    openSystemSettings: 'Open system settings',
  },
  ja: {
    title: '恐怖アラート',
    entered: '%{name}が%{stage}の段階に入りました',
    enteredIntraday: '%{name}が取引時間中に%{stage}の段階に入りました',
    more: 'ほか%{alertCount}銘柄',
    permissionDenied: '通知がオフのため、アプリ内でのみお知らせします。',
    openSystemSettings: '端末の設定を開く',
  },
  zh: {
    title: '恐惧提醒',
    entered: '%{name}进入%{stage}阶段',
    enteredIntraday: '%{name}盘中进入%{stage}阶段',
    more: '另有%{alertCount}只',
    permissionDenied: '通知权限已关闭，仅在应用内提醒。',
    openSystemSettings: '打开系统设置',
  },
});
