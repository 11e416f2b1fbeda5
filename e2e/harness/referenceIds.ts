export const CITY_IDS = { tirana: 1, durres: 2, vlore: 3, shkoder: 4, kukes: 38 };

export const TRADE_IDS = { barista: 2, driver: 4 };
