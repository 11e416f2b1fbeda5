export const CITY_IDS = { tirana: 1, durres: 2, vlore: 3, shkoder: 4, kukes: 38 };

export const TRADE_IDS = { waiterAndCook: 1, barista: 2, retail: 3, driver: 4, hotel: 5 };
