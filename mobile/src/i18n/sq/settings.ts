import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  title: 'Cilësimet',
  switchTo: {
    seeker: { title: 'Vazhdo si punëkërkues', description: 'Kërko punë me të njëjtën llogari' },
    employer: { title: 'Vazhdo si punëdhënës', description: 'Publiko punë me të njëjtën llogari' },
  },
  language: 'Gjuha',
  appearance: { title: 'Pamja', system: 'Si telefoni', light: 'E çelët', dark: 'E errët' },
  about: {
    title: 'Rreth aplikacionit',
    summary: 'Privatësia, kushtet, versioni',
    version: 'Versioni {{version}}',
    description: 'Punët e gjithë Shqipërisë në një vend, falas për punëkërkuesit dhe punëdhënësit.',
    credits: 'Burimet',
    cityData: 'Koordinatat e qyteteve',
    cityDataSource: 'Përshtatur nga GeoNames',
    cityDataLicense: 'Licenca e koordinatave',
  },
  signOut: {
    title: 'Dil',
    question: 'Do të dalësh nga Zanat?',
    message: 'Llogaria jote mbetet siç është. Mund të hysh përsëri me një kod SMS.',
    unsentWarning_one: '{{count}} veprim nuk është dërguar ende. Nëse del tani, do të humbasë.',
    unsentWarning_other: '{{count}} veprime nuk janë dërguar ende. Nëse del tani, do të humbasin.',
  },
};
