import type { notifications as en } from '../en/notifications';

export const notifications: typeof en = {
  title: 'Njoftimet',
  channelName: 'Punë, aplikime dhe mesazhe',
  off: 'Joaktive',
  allow: 'Aktivizo njoftimet',
  notNow: 'Jo tani',
  notAllowed: 'Zanat nuk mund të shfaqë njoftime në këtë telefon pa lejen tënde.',
  deliveryNote:
    'Njoftimet vijnë menjëherë kur Zanat është i hapur. Kur është i mbyllur, telefoni i kontrollon herë pas here, ndaj mund të vijnë me vonesë.',
  topics: {
    new_jobs: { title: 'Punë të reja', description: 'Punë që përputhen me kërkimet e ruajtura' },
    applications: {
      title: 'Aplikime',
      description: 'Ndryshime faze, kandidatë të rinj dhe punë që mbyllen',
    },
    messages: { title: 'Mesazhe', description: 'Nga punëdhënësit dhe kandidatët' },
  },
  prompt: {
    alert: {
      title: 'Merr vesh menjëherë për punët e reja',
      message: 'Aktivizo njoftimet dhe të lajmërojmë kur një punë e re përputhet me këtë kërkim.',
    },
    application: {
      title: 'Mos e humb përgjigjen',
      message: 'Aktivizo njoftimet dhe të lajmërojmë kur punëdhënësi përgjigjet ose të shkruan.',
    },
    post: {
      title: 'Mos humb asnjë kandidat',
      message: 'Aktivizo njoftimet dhe të lajmërojmë kur dikush aplikon ose të shkruan.',
    },
  },
};
