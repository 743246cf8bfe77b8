import { romanize } from 'es-hangul';
import type { StockRow } from './marketFiles';

export type SampleName = Pick<StockRow, 'nameKo' | 'nameEn' | 'sector'>;

/** Native Korean words, which begin the fictional company names. */
const COMPANY_STEMS =
  `가람 가온빛 고운 구름 그루 꽃담 나래울 나봄 너울 노을 누리봄 늘솔 다솜 단미 달빛
  도담 도래샘 두루 들녘 라온제 마루한 모아별 무지개 물결 미리내 바람꽃 바름 별하 보드레 보람찬 봄내
  비나리 빛솔 산들 새결 새라 샛별 소담 솔찬 숲길 슬기 시나브로 아라뫼 아토리 여울 예그리나 오름빛
  온새미 옹달샘 윤슬 은가비 이든 이슬 잎새 자올 초롱 큰솔 타래 토리 파랑새 포근 푸르내 하늬 하람
  한결 한별 해든 해밀 해솔 햇살 흰여울 희나리`.split(/\s+/);

/** The Korean name suffix, the English one, and Naver's sector name. */
const BUSINESSES = [
  ['반도체', 'Semiconductor', '반도체와반도체장비'],
  ['실리콘', 'Silicon', '반도체와반도체장비'],
  ['마이크로', 'Micro', '반도체와반도체장비'],
  ['제약', 'Pharmaceutical', '제약'],
  ['약품', 'Pharm', '제약'],
  ['바이오', 'Bio', '생물공학'],
  ['메디칼', 'Medical', '건강관리장비와용품'],
  ['모터스', 'Motors', '자동차'],
  ['오토텍', 'Autotech', '자동차부품'],
  ['화학', 'Chemical', '화학'],
  ['정보기술', 'Information Technology', 'IT서비스'],
  ['소프트', 'Software', '소프트웨어'],
  ['기계', 'Machinery', '기계'],
  ['로보틱스', 'Robotics', '기계'],
  ['전자', 'Electronics', '전자장비와기기'],
  ['배터리', 'Battery', '전기제품'],
  ['전선', 'Cable', '전기장비'],
  ['디스플레이', 'Display', '디스플레이장비및부품'],
  ['네트웍스', 'Networks', '통신장비'],
  ['텔레콤', 'Telecom', '무선통신서비스'],
  ['식품', 'Foods', '식품'],
  ['음료', 'Beverage', '음료'],
  ['패션', 'Fashion', '섬유,의류,신발,호화품'],
  ['코스메틱', 'Cosmetics', '화장품'],
  ['건설', 'Construction', '건설'],
  ['시멘트', 'Cement', '건축자재'],
  ['제강', 'Steel', '철강'],
  ['금속', 'Metal', '비철금속'],
  ['중공업', 'Heavy Industries', '조선'],
  ['에어로', 'Aerospace', '우주항공과국방'],
  ['에너지', 'Energy', '에너지장비및서비스'],
  ['해운', 'Shipping', '해운사'],
  ['ENM', 'ENM', '방송과엔터테인먼트'],
  ['게임즈', 'Games', '게임엔터테인먼트'],
  ['교육', 'Education', '교육서비스'],
  ['리조트', 'Resort', '호텔,레스토랑,레저'],
  ['증권', 'Securities', '증권'],
  ['금융지주', 'Financial Group', '은행'],
  ['리츠', 'REIT', '부동산'],
  ['홀딩스', 'Holdings', '복합기업'],
];

const ETF_BRANDS =
  `ARAM BADA BORA BYEOL DAON DURI GAON GARAM HAEDAL HANUL ISEUL MARU MIRU NARAE NURI
  ONDA PADO PURUM RAON SAEBOM SOLIP SORI UJU YEOUL`.split(/\s+/);

/** The Korean name of what the fund tracks, the English one, and the ETF category. */
const ETF_THEMES = [
  ['200', '200', '국내 시장지수'],
  ['코스닥150', 'KOSDAQ150', '국내 시장지수'],
  ['중소형주', 'Small Cap', '국내 시장지수'],
  ['반도체', 'Semiconductor', '국내 업종/테마'],
  ['2차전지', 'Battery', '국내 업종/테마'],
  ['헬스케어', 'Health Care', '국내 업종/테마'],
  ['고배당', 'High Dividend', '국내 업종/테마'],
  ['방산', 'Defense', '국내 업종/테마'],
  ['200커버드콜', '200 Covered Call', '국내 파생'],
  ['미국대형주500', 'US Large Cap 500', '해외 주식'],
  ['미국테크100', 'US Tech 100', '해외 주식'],
  ['글로벌AI', 'Global AI', '해외 주식'],
  ['인도성장주', 'India Growth', '해외 주식'],
  ['골드선물', 'Gold Futures', '원자재'],
  ['국고채30년', '30Y Treasury Bond', '채권'],
  ['멀티에셋', 'Multi Asset', '기타'],
];

const ETF_STYLES = [
  ['', ''],
  ['액티브', ' Active'],
  ['플러스', ' Plus'],
];

/** Returns every combination of a stem and a business. */
export function listCompanyNames(): SampleName[] {
  return COMPANY_STEMS.flatMap((stem) => {
    const englishStem = romanize(stem).replace(/^./, (initial) => initial.toUpperCase());
    return BUSINESSES.map(([suffixKo, suffixEn, sector]) => ({
      nameKo: stem + suffixKo,
      nameEn: `${englishStem} ${suffixEn}`,
      sector,
    }));
  });
}

/** Returns every combination of a brand, a theme and a style. */
export function listEtfNames(): SampleName[] {
  return ETF_BRANDS.flatMap((brand) =>
    ETF_THEMES.flatMap(([themeKo, themeEn, sector]) =>
      ETF_STYLES.map(([styleKo, styleEn]) => ({
        nameKo: `${brand} ${themeKo}${styleKo}`,
        nameEn: `${brand} ${themeEn}${styleEn} ETF`,
        sector,
      })),
    ),
  );
}
