import type { validation as en } from '../en/validation';

export const validation: typeof en = {
  tooLong: 'Shkruaj deri në {{maxLength}} karaktere.',
  phone: {
    empty: 'Shkruaj numrin e telefonit.',
    invalidCharacters: 'Përdor vetëm shifra, si 69 123 4567.',
    foreign: 'Zanat punon vetëm me numra shqiptarë (+355).',
    notMobile: 'Shkruaj një numër celulari, si 69 123 4567.',
    tooShort: 'Numri është i shkurtër. Duhen 9 shifra pas +355.',
    tooLong: 'Numri është i gjatë. Duhen 9 shifra pas +355.',
  },
  pay: {
    empty: 'Shkruaj një shumë.',
    foreignCurrency: 'Shkruaje shumën në lekë.',
    oldLek: 'Shkruaje shumën në lekë të rinj.',
    possiblyOldLek: 'Mos e shkrove në lekë të vjetër? Zanat e tregon pagën në lekë të rinj.',
    useAmount: 'Përdor {{amount}}',
    notMonthly: 'Shkruaj pagën për një muaj.',
    negative: 'Shuma nuk mund të jetë negative.',
    range: 'Shkruaj vetëm një shumë këtu.',
    notANumber: 'Shkruaje shumën me shifra, si 60\u00A0000.',
    fractional: 'Shkruaj një shumë të plotë, pa presje dhjetore.',
    tooLow: 'Shkruaj të paktën 10\u00A0000 lekë në muaj.',
    tooHigh: 'Shkruaj deri në 2\u00A0000\u00A0000 lekë në muaj.',
  },
};
