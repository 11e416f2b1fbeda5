import type { outbox as en } from '../en/outbox';

export const outbox: typeof en = {
  waitingUntil: 'Në pritje deri {{time}}',
  rateLimit: {
    application: 'Ke arritur kufirin ditor të aplikimeve. Këtë do ta dërgojmë më vonë.',
    job: 'Ke arritur kufirin ditor të fotove dhe videove. Punën do ta dërgojmë më vonë.',
    message: 'Ke arritur kufirin e mesazheve ose të bisedave të reja. Do ta dërgojmë më vonë.',
  },
};
