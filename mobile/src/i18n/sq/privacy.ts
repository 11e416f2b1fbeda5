import type { privacy as en } from '../en/privacy';

export const privacy: typeof en = {
  pages: { privacy: 'Politika e privatësisë', terms: 'Kushtet e përdorimit' },
  notice: {
    introduction: 'Duke vazhduar, pranon',
    terms: 'Kushtet',
    conjunction: 'dhe',
    privacy: 'Politikën e privatësisë',
  },
  export: { title: 'Shkarko të dhënat e mia', fileName: 'Zanat-te-dhenat-e-mia.json' },
  deletion: {
    title: 'Fshi llogarinë',
    warningTitle: 'Ky veprim nuk kthehet mbrapsht',
    warning: 'Nëse hyn përsëri me këtë numër, e nis me një llogari bosh.',
    erased: 'Çfarë fshijmë',
    retained: 'Çfarë mbetet',
    categories: {
      account: {
        title: 'Numrin dhe cilësimet',
        detail: 'Edhe të dhënat e llogarisë në këtë telefon',
      },
      cv: {
        title: 'CV-në dhe foton',
        detail: 'Edhe kopjet dhe shënimet që u ke dërguar punëdhënësve',
      },
      activity: {
        title: 'Punët e ruajtura dhe njoftimet',
        detail: 'Edhe historikun e punëve që ke parë',
      },
      company: { title: 'Biznesin dhe punët e tij', detail: 'Bashkë me fotot dhe videot' },
      messages: { title: 'Mesazhet që ke dërguar', detail: 'Me emrin “Përdorues i fshirë”' },
      applications: { title: 'Aplikimet e tua', detail: 'Faza dhe datat, pa emrin tënd' },
      reports: { title: 'Raportimet', detail: 'Pa emrin tënd, për një vit pas shqyrtimit' },
    },
    keepCopy: 'Do një kopje më parë?',
    action: 'Fshi llogarinë time',
    confirmation: {
      title: 'Të fshihet llogaria jote?',
      message: 'Të dhënat e tua fshihen menjëherë, ndërsa fotot dhe videot brenda një dite.',
      confirm: 'Fshije përgjithmonë',
    },
    openJobs: {
      title: 'Ke ende punë të hapura',
      message: 'Ato duhen mbyllur para se të fshihet llogaria. Mund t’i mbyllim të gjitha tani.',
      confirm: 'Mbylli dhe fshi llogarinë',
    },
    done: 'Llogaria jote u fshi',
  },
};
