// Each entry is a lower-case Latin word and its Hangul reading. It applies in both directions, to
// every name and query. Acronyms that are read letter by letter need no entry. Model-labelled.

// prettier-ignore
export const ETF_BRAND_READINGS: Record<string, string> = {
  '1q': '원큐', ace: '에이스', focus: '포커스', hanaro: '하나로', kiwoom: '키움', koact: '코액트',
  kodex: '코덱스', midas: '마이다스', plus: '플러스', rise: '라이즈', sol: '솔', tiger: '타이거',
  time: '타임', trex: '트렉스', truston: '트러스톤', unicorn: '유니콘',
  // Former brands
  arirang: '아리랑', kbstar: '케이비스타', kindex: '킨덱스', kosef: '코세프',
};

// prettier-ignore
export const WORD_READINGS: Record<string, string> = {
  // Business groups and company brands
  aekyung: '애경', amore: '아모레', asiana: '아시아나', binggrae: '빙그레', celltrion: '셀트리온',
  coway: '코웨이', daewoo: '대우', daewoong: '대웅', daishin: '대신', dongkuk: '동국',
  doosan: '두산', ecopro: '에코프로', emart: '이마트', eugene: '유진', hanwha: '한화',
  hite: '하이트', hybe: '하이브', hynix: '하이닉스', hyosung: '효성', hyundai: '현대',
  inveni: '인베니', ipark: '아이파크', kakao: '카카오', kia: '기아', kisco: '키스코',
  kolmar: '콜마', kolon: '코오롱', krafton: '크래프톤', kumho: '금호', kyobo: '교보', lotte: '롯데',
  meritz: '메리츠', naver: '네이버', netmarble: '넷마블', nexen: '넥센', nexon: '넥슨',
  nice: '나이스', nongshim: '농심', ottogi: '오뚜기', poongsan: '풍산', posco: '포스코',
  samsung: '삼성', seah: '세아', shinhan: '신한', shinsegae: '신세계', simpac: '심팩', soop: '숲',
  wiscom: '위스콤', woongjin: '웅진', woori: '우리', youngpoong: '영풍', yuanta: '유안타',
  // Words in company names
  asset: '에셋', bank: '뱅크', bio: '바이오', card: '카드', chemical: '케미칼', design: '디자인',
  display: '디스플레이', electric: '일렉트릭', energy: '에너지', ent: '엔터',
  entertainment: '엔터테인먼트', food: '푸드', game: '게임', games: '게임즈', global: '글로벌',
  group: '그룹', holdings: '홀딩스', korea: '코리아', life: '라이프', new: '뉴', oil: '오일',
  reit: '리츠', robot: '로봇', solution: '솔루션', spac: '스팩', space: '스페이스', steel: '스틸',
  tech: '테크', telecom: '텔레콤',
  // Words in ETF names
  active: '액티브', apple: '애플', china: '차이나', coveredcall: '커버드콜', dowjones: '다우존스',
  gold: '골드', google: '구글', inverse: '인버스', kosdaq: '코스닥', kospi: '코스피',
  leverage: '레버리지', nasdaq: '나스닥', nifty: '니프티', nikkei: '니케이', nvidia: '엔비디아',
  palantir: '팔란티어', pop: '팝', russell: '러셀', star: '스타', stoxx: '스탁스', tesla: '테슬라',
  top: '탑', topix: '토픽스',
};
