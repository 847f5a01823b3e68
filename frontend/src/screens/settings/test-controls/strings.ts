// Apart from the app's other strings, so that a release build holds none of these.

const en = {
  title: "Test controls",
  grant: "Set ad-free",
  expire: "Expire subscription",
  failsBilling: "Store fails",
  cancelsPurchases: "Purchases are cancelled",
  failsAds: "Ads fail to load",
  reinstall: "Simulate reinstall",
  reinstallBody: "This erases your favorites, settings and results, as a real reinstall would.",
  erase: "Erase",
};

const ko: typeof en = {
  title: "테스트 도구",
  grant: "광고 없음으로 설정",
  expire: "구독 만료시키기",
  failsBilling: "스토어 오류",
  cancelsPurchases: "구매 취소됨",
  failsAds: "광고 불러오기 실패",
  reinstall: "재설치 흉내 내기",
  reinstallBody: "실제 재설치처럼 즐겨찾기, 설정, 결과가 모두 지워집니다.",
  erase: "지우기",
};

export const strings = { en, ko };
