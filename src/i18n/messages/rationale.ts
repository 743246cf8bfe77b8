import { defineMessages } from '../defineMessages';

export const rationale = defineMessages({
  ko: {
    lowVolatility: '%{period} 가격이 거의 움직이지 않아요',
    lowVolatilityRsi: {
      fear: '%{period} 움직임은 아주 작지만 내리는 쪽이었어요',
      greed: '%{period} 움직임은 아주 작지만 오르는 쪽이었어요',
    },
    momentum: {
      fear: '%{period} 가격이 빠르게 내렸어요',
      neutral: '%{period} 가격 변화가 평소 출렁이는 폭보다 작아요',
      greed: '%{period} 가격이 빠르게 올랐어요',
    },
    trendAngle: {
      fear: '%{period} 가격 흐름이 내리막이에요',
      neutral: '%{period} 뚜렷한 오르막도 내리막도 아니에요',
      greed: '%{period} 가격 흐름이 오르막이에요',
    },
    rsi: {
      fear: '%{period} 많이 내렸어요',
      neutral: '%{period} 한쪽으로 지나치게 쏠리진 않았어요',
      greed: '%{period} 많이 올랐어요',
    },
    macd: {
      fear: '%{period} 내리는 힘이 세졌어요',
      neutral: '%{period} 이어지던 흐름의 힘이 약해졌어요',
      greed: '%{period} 오르는 힘이 세졌어요',
    },
    bollinger: {
      fear: '%{period} 가격이 평소보다 눈에 띄게 낮아요',
      neutral: '%{period} 가격이 평소 오가는 범위 안에 있어요',
      greed: '%{period} 가격이 평소보다 눈에 띄게 높아요',
    },
    movingAverages: {
      fear: '%{period} 가격이 그동안의 평균을 밑돌아요',
      neutral: '%{period} 가격이 평균의 위나 아래로 치우치지 않았어요',
      greed: '%{period} 가격이 그동안의 평균을 웃돌아요',
    },
    movingAverageCross: {
      fear: '%{period} 평균 가격의 흐름이 아래로 꺾였어요',
      neutral: '%{period} 평균 가격의 흐름이 뒤바뀌지 않았어요',
      greed: '%{period} 평균 가격의 흐름이 위로 돌아섰어요',
    },
    sma200: {
      fear: '%{period} 가격이 오랜 평균 아래로 내려와 있어요',
      neutral: '%{period} 가격이 오랜 평균을 넘나들지 않았어요',
      greed: '%{period} 가격이 오랜 평균 위로 올라와 있어요',
    },
    volumeProfile: {
      fear: '%{period} 지금보다 비싸게 거래된 물량이 많아요',
      neutral: '%{period} 지금 가격 위아래로 고르게 거래됐어요',
      greed: '%{period} 지금보다 싸게 거래된 물량이 많아요',
    },
    ichimoku: {
      fear: '%{period} 가격이 예전에 머물던 구간보다 낮아요',
      neutral: '%{period} 가격이 예전에 머물던 구간 안에 있어요',
      greed: '%{period} 가격이 예전에 머물던 구간보다 높아요',
    },
    supertrend: {
      fear: '%{period} 흐름이 내림세로 돌아선 상태예요',
      neutral: '%{period} 흐름의 방향이 정해지지 않았어요',
      greed: '%{period} 흐름이 오름세로 돌아선 상태예요',
    },
    divergence: {
      fear: '%{period} 가격은 더 올랐지만 오르는 힘은 약해졌어요',
      neutral: '%{period} 가격과 그 힘이 어긋나지 않았어요',
      greed: '%{period} 가격은 더 내렸지만 내리는 힘은 약해졌어요',
    },
    volume: {
      fear: '%{period} 가격이 내릴 때 거래가 더 많았어요',
      neutral: '%{period} 오를 때와 내릴 때 거래가 비슷했어요',
      greed: '%{period} 가격이 오를 때 거래가 더 많았어요',
    },
    stochasticHeatmap: {
      fear: '%{period} 가격이 오르내린 범위의 아래쪽에 있어요',
      neutral: '%{period} 가격이 오르내린 범위의 가운데에 있어요',
      greed: '%{period} 가격이 오르내린 범위의 위쪽에 있어요',
    },
  },
  en: {
    lowVolatility: '%{period} the price barely moves',
    lowVolatilityRsi: {
      fear: '%{period} the moves have been tiny, but mainly down',
      greed: '%{period} the moves have been tiny, but mainly up',
    },
    momentum: {
      fear: '%{period} the price has fallen quickly',
      neutral: '%{period} the price has changed by less than its usual swing',
      greed: '%{period} the price has risen quickly',
    },
    trendAngle: {
      fear: '%{period} the price is sloping downhill',
      neutral: '%{period} the price has no clear slope up or down',
      greed: '%{period} the price is sloping uphill',
    },
    rsi: {
      fear: '%{period} it has fallen a lot',
      neutral: '%{period} the move has not been one-sided',
      greed: '%{period} it has risen a lot',
    },
    macd: {
      fear: '%{period} the fall has gained strength',
      neutral: '%{period} the move has lost strength',
      greed: '%{period} the rise has gained strength',
    },
    bollinger: {
      fear: '%{period} the price is clearly lower than usual',
      neutral: '%{period} the price is within its usual range',
      greed: '%{period} the price is clearly higher than usual',
    },
    movingAverages: {
      fear: '%{period} the price is under its past averages',
      neutral: '%{period} the price is not clearly over or under its past averages',
      greed: '%{period} the price is over its past averages',
    },
    movingAverageCross: {
      fear: '%{period} the average price has turned down',
      neutral: '%{period} the average price has not changed course',
      greed: '%{period} the average price has turned up',
    },
    sma200: {
      fear: '%{period} the price is below a long average it was once above',
      neutral: '%{period} the price has not crossed its long average',
      greed: '%{period} the price is above a long average it was once below',
    },
    volumeProfile: {
      fear: '%{period} most shares traded above the latest price',
      neutral: '%{period} shares traded evenly around the latest price',
      greed: '%{period} most shares traded below the latest price',
    },
    ichimoku: {
      fear: '%{period} the price is below where it used to sit',
      neutral: '%{period} the price is where it used to sit',
      greed: '%{period} the price is above where it used to sit',
    },
    supertrend: {
      fear: '%{period} the trend’s last turn was downward',
      neutral: '%{period} the trend has no direction yet',
      greed: '%{period} the trend’s last turn was upward',
    },
    divergence: {
      fear: '%{period} the price went higher, but with less strength',
      neutral: '%{period} the price and its strength have agreed',
      greed: '%{period} the price went lower, but with less strength',
    },
    volume: {
      fear: '%{period} more traded while the price fell',
      neutral: '%{period} about as much traded on rises as on falls',
      greed: '%{period} more traded while the price rose',
    },
    stochasticHeatmap: {
      fear: '%{period} the price is near the low end of its range',
      neutral: '%{period} the price is in the middle of its range',
      greed: '%{period} the price is near the high end of its range',
    },
  },
  ja: {
    lowVolatility: '%{period}価格がほとんど動いていません',
    lowVolatilityRsi: {
      fear: '%{period}値動きはごく小さいものの、下げ寄りでした',
      greed: '%{period}値動きはごく小さいものの、上げ寄りでした',
    },
    momentum: {
      fear: '%{period}価格が速いペースで下がりました',
      neutral: '%{period}価格の変化は普段の値幅より小さめです',
      greed: '%{period}価格が速いペースで上がりました',
    },
    trendAngle: {
      fear: '%{period}値動きは下り坂です',
      neutral: '%{period}はっきりした上り坂でも下り坂でもありません',
      greed: '%{period}値動きは上り坂です',
    },
    rsi: {
      fear: '%{period}大きく下がりました',
      neutral: '%{period}極端な偏りはありません',
      greed: '%{period}大きく上がりました',
    },
    macd: {
      fear: '%{period}下げる勢いが強まりました',
      neutral: '%{period}これまでの勢いが弱まりました',
      greed: '%{period}上げる勢いが強まりました',
    },
    bollinger: {
      fear: '%{period}価格が普段よりはっきり低めです',
      neutral: '%{period}価格は普段の値動きの範囲内です',
      greed: '%{period}価格が普段よりはっきり高めです',
    },
    movingAverages: {
      fear: '%{period}価格がこれまでの平均を下回っています',
      neutral: '%{period}価格は平均の上にも下にも偏っていません',
      greed: '%{period}価格がこれまでの平均を上回っています',
    },
    movingAverageCross: {
      fear: '%{period}平均価格の流れが下向きに変わりました',
      neutral: '%{period}平均価格の流れに転換はありません',
      greed: '%{period}平均価格の流れが上向きに変わりました',
    },
    sma200: {
      fear: '%{period}価格が長い間の平均を割り込んだ状態です',
      neutral: '%{period}価格は長い間の平均をまたいでいません',
      greed: '%{period}価格が長い間の平均を上抜けた状態です',
    },
    volumeProfile: {
      fear: '%{period}今より高い価格での取引が多くありました',
      neutral: '%{period}今の価格の上下で均等に取引されました',
      greed: '%{period}今より安い価格での取引が多くありました',
    },
    ichimoku: {
      fear: '%{period}価格が以前の水準より下にあります',
      neutral: '%{period}価格は以前の水準の中にあります',
      greed: '%{period}価格が以前の水準より上にあります',
    },
    supertrend: {
      fear: '%{period}流れは下向きに転じたままです',
      neutral: '%{period}流れの向きはまだ決まっていません',
      greed: '%{period}流れは上向きに転じたままです',
    },
    divergence: {
      fear: '%{period}高値を更新しましたが、勢いは弱まりました',
      neutral: '%{period}価格と勢いに食い違いはありません',
      greed: '%{period}安値を更新しましたが、勢いは弱まりました',
    },
    volume: {
      fear: '%{period}下がるときの取引が多めでした',
      neutral: '%{period}上昇時と下落時の取引は同程度でした',
      greed: '%{period}上がるときの取引が多めでした',
    },
    stochasticHeatmap: {
      fear: '%{period}価格は値幅の下のほうにあります',
      neutral: '%{period}価格は値幅の中ほどにあります',
      greed: '%{period}価格は値幅の上のほうにあります',
    },
  },
  zh: {
    lowVolatility: '%{period}价格几乎不动',
    lowVolatilityRsi: {
      fear: '%{period}波动很小，但以下跌为主',
      greed: '%{period}波动很小，但以上涨为主',
    },
    momentum: {
      fear: '%{period}价格跌得较快',
      neutral: '%{period}价格变化小于平时的波动幅度',
      greed: '%{period}价格涨得较快',
    },
    trendAngle: {
      fear: '%{period}价格在走下坡',
      neutral: '%{period}价格没有明显的上坡或下坡',
      greed: '%{period}价格在走上坡',
    },
    rsi: {
      fear: '%{period}跌了很多',
      neutral: '%{period}涨跌没有过度偏向一边',
      greed: '%{period}涨了很多',
    },
    macd: {
      fear: '%{period}下跌的力度变强了',
      neutral: '%{period}原有走势的力度减弱了',
      greed: '%{period}上涨的力度变强了',
    },
    bollinger: {
      fear: '%{period}价格明显低于平时',
      neutral: '%{period}价格处于平时的波动范围内',
      greed: '%{period}价格明显高于平时',
    },
    movingAverages: {
      fear: '%{period}价格低于以往的均价',
      neutral: '%{period}价格没有明显高于或低于均价',
      greed: '%{period}价格高于以往的均价',
    },
    movingAverageCross: {
      fear: '%{period}均价走势转而向下',
      neutral: '%{period}均价走势没有转向',
      greed: '%{period}均价走势转而向上',
    },
    sma200: {
      fear: '%{period}价格处于跌破长期均价的状态',
      neutral: '%{period}价格没有穿越长期均价',
      greed: '%{period}价格处于升破长期均价的状态',
    },
    volumeProfile: {
      fear: '%{period}多数成交发生在比现在更高的价位',
      neutral: '%{period}成交在现价上下分布较均匀',
      greed: '%{period}多数成交发生在比现在更低的价位',
    },
    ichimoku: {
      fear: '%{period}价格低于以往停留的区间',
      neutral: '%{period}价格处于以往停留的区间内',
      greed: '%{period}价格高于以往停留的区间',
    },
    supertrend: {
      fear: '%{period}趋势处于转跌状态',
      neutral: '%{period}趋势方向尚未形成',
      greed: '%{period}趋势处于转涨状态',
    },
    divergence: {
      fear: '%{period}价格更高了，但上涨力度减弱',
      neutral: '%{period}价格与力度没有背离',
      greed: '%{period}价格更低了，但下跌力度减弱',
    },
    volume: {
      fear: '%{period}下跌时的成交更多',
      neutral: '%{period}上涨和下跌时的成交相当',
      greed: '%{period}上涨时的成交更多',
    },
    stochasticHeatmap: {
      fear: '%{period}价格处于波动区间的低端',
      neutral: '%{period}价格处于波动区间的中部',
      greed: '%{period}价格处于波动区间的高端',
    },
  },
});
