import { defineMessages } from '../defineMessages';

export const paywall = defineMessages({
  ko: {
    title: '구독',
    headline: '모든 기능을 광고 없이',
    entry: '구독 알아보기',
    noAds: '광고 없음',
    noAdsBody: '개미를 모으지 않아도 돼요',
    price: '월 %{price}',
    terms:
      '매달 자동으로 갱신됩니다. 스토어에서 언제든 해지할 수 있으며, 해지해도 결제한 기간이 끝날 때까지 이용할 수 있습니다.',
    purchase: '구독 시작',
    restore: '구매 복원',
    activeUntil: '%{date}까지 결제됐어요.',
    unavailable: '지금은 스토어 결제를 쓸 수 없어요. 모든 기능은 개미로도 열 수 있어요.',
    result: {
      subscribed: '구독 중이에요',
      notSubscribed: '이용 중인 구독이 없어요',
      storeUnavailable: '지금은 스토어 결제를 쓸 수 없어요',
    },
  },
  en: {
    title: 'Subscription',
    headline: 'Every feature, no ads',
    entry: 'Subscribe',
    noAds: 'No ads',
    noAdsBody: 'And no Ants to collect',
    price: '%{price} a month',
    terms:
      'Renews monthly. Cancel in the store at any time; access lasts until the end of the paid period.',
    purchase: 'Start subscription',
    restore: 'Restore purchase',
    activeUntil: 'Paid through %{date}.',
    unavailable:
      'The store is unavailable right now. You can still unlock every feature with Ants.',
    result: {
      subscribed: 'You are subscribed',
      notSubscribed: 'No active subscription',
      storeUnavailable: 'The store is unavailable right now',
    },
  },
  ja: {
    title: 'サブスクリプション',
    headline: 'すべての機能を広告なしで',
    entry: 'サブスクリプションを見る',
    noAds: '広告なし',
    noAdsBody: 'アリを集める必要もありません',
    price: '月額%{price}',
    terms:
      '毎月自動更新されます。ストアでいつでも解約でき、解約後も支払い済みの期間が終わるまで利用できます。',
    purchase: '登録する',
    restore: '購入を復元',
    activeUntil: '%{date}までお支払い済みです。',
    unavailable: '現在ストアを利用できません。すべての機能はアリでも解除できます。',
    result: {
      subscribed: 'ご登録中です',
      notSubscribed: '有効なサブスクリプションはありません',
      storeUnavailable: '現在ストアを利用できません',
    },
  },
  zh: {
    title: '订阅',
    headline: '全部功能，没有广告',
    entry: '了解订阅',
    noAds: '无广告',
    noAdsBody: '也无需再攒蚂蚁',
    price: '每月%{price}',
    terms: '每月自动续订。可随时在商店取消，取消后仍可使用至已付费周期结束。',
    purchase: '开始订阅',
    restore: '恢复购买',
    activeUntil: '已付费至%{date}。',
    unavailable: '商店暂时不可用。所有功能仍可用蚂蚁解锁。',
    result: {
      subscribed: '已订阅',
      notSubscribed: '没有有效的订阅',
      storeUnavailable: '商店暂时不可用',
    },
  },
});
