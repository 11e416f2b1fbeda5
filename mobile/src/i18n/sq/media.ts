import type { media as en } from '../en/media';

export const media: typeof en = {
  title: 'Foto dhe video',
  hint: 'Trego vendin e punës: deri në 8 foto dhe një video deri në 60 sekonda.',
  photoCount: '{{photoCount}} nga {{limit}}',
  add: 'Shto foto ose video',
  chooseFromLibrary: 'Zgjidh nga galeria',
  capture: { photo: 'Bëj një foto', video: 'Regjistro një video' },
  coverBadge: 'Ballina',
  useAsCover: 'Përdore si ballinë',
  tile: { cover: 'Fotoja e ballinës', photo: 'Fotoja {{number}}', video: 'Videoja' },
  status: {
    waiting: 'në pritje të lidhjes',
    uploading: 'po ngarkohet',
    uploaded: 'u ngarkua',
    failed: 'ngarkimi dështoi',
  },
  dailyLimitReached: 'Ke arritur kufirin ditor të fotove dhe videove. Provo përsëri nesër.',
  uploading: {
    title: 'Ngarkimi po vazhdon',
    publishMessage:
      'Puna publikohet sapo të mbarojë ngarkimi. Ndërkohë mund të përdorësh aplikacionin.',
    saveMessage: 'Do ta ruajmë sapo të mbarojë ngarkimi.',
  },
  failures: {
    camera_denied: 'Zanat nuk ka leje për kamerën. Lejoje te cilësimet e telefonit.',
    library_denied: 'Zanat nuk ka leje për fotot e tua. Lejoje te cilësimet e telefonit.',
    import_failed:
      'Nuk e shtuam dot skedarin. Mund të jetë i dëmtuar, ose telefoni nuk ka hapësirë.',
    too_many_photos: 'Një punë mund të ketë deri në 8 foto, ndaj të tjerat nuk u shtuan.',
    too_many_videos: 'Një punë mund të ketë vetëm një video. Hiqe për të shtuar një tjetër.',
  },
  cvPhoto: { add: 'Shto një foto', change: 'Ndrysho foton', hint: 'Jo e detyrueshme' },
  logo: { add: 'Shto logon', change: 'Ndrysho logon', hint: 'Jo e detyrueshme' },
  companyCover: {
    add: 'Shto foton e ballinës',
    change: 'Ndrysho foton e ballinës',
    hint: 'Shfaqet në krye të profilit',
  },
  open: { photo: 'Hap foton {{number}}', video: 'Hap videon' },
  playVideo: 'Luaj videon',
  workplacePhoto: 'Foto e vendit të punës',
  photoFailed: 'Nuk e hapëm dot këtë foto',
  videoFailed: 'Nuk e hapëm dot këtë video',
};
