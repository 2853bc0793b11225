import type { Voice } from '../voice';

export const ABROAD: Voice[] = [
  {
    profile: {
      handle: 'camille_toits',
      name: 'Camille Aubert',
      bio: 'Couvreuse-zingueuse. Paris, vu d’en haut.',
      location: 'Paris',
      followers: 15700,
      look: ['olive', 'brown', 'bob'],
      scene: 'paris',
    },
    lang: 'fr',
    hours: [7, 12, 13, 18, 19],
    lines: [
      ['Six étages sans ascenseur, mais le bureau a une belle vue. #Paris', 'paris'],
      'Sous une feuille de zinc, une signature : « Marcel, 1931, il fait froid ». Rien n’a changé, Marcel.',
      'Une dame du cinquième me passe un café par la lucarne tous les matins. Le chantier risque de durer.',
      'Paris n’est pas gris. Paris a quarante gris, et je les connais tous.',
      'Mon métier expliqué en douze dessins : https://toits.example.org/zinc #Paris',
      'Le chat du 12 inspecte mes soudures. Aucune remarque pour l’instant.',
      'L’été on cuit, l’hiver on gèle, et il y a trois jours en avril pour lesquels on fait ce métier.',
    ],
    habits: [
      [
        '{Belleville|Montmartre|Batignolles|Rue de Passy|Butte-aux-Cailles}, {18-31} mètres au-dessus du trottoir. {Pause casse-croûte|Dernière soudure|Pas un souffle de vent|On range les outils}. #Paris',
        'paris',
      ],
    ],
    replies: [
      'The best view in #Paris, and you get paid for it.',
      'Magnifique. That is all my French, and I mean it.',
      'I walked down that street last spring and never looked up.',
      'My knees went funny just looking at this.',
    ],
  },
  {
    profile: {
      handle: 'haru_sanpo',
      name: '森田はる',
      bio: '東京の路地と喫茶店。毎日すこし歩きます。',
      location: '東京',
      followers: 8800,
      look: ['fair', 'black', 'bob'],
      scene: 'leaves',
    },
    lang: 'ja',
    hours: [0, 3, 4, 11, 12],
    lines: [
      '道に迷ったおかげで、いい豆腐屋さんを見つけた。もう一度行ける自信はない。',
      ['創業五十年の喫茶店。マスターが最近ラテアートを覚えたらしい。 #喫茶店', 'coffee'],
      '東京は大きな街というより、小さな町が千個ならんでいる感じがする。 #散歩',
      '古本に前の持ち主のしおり。同じところで眠くなった。',
      ['始発に乗って山を見に来た。おにぎりがいつもの三倍おいしい。', 'mountains'],
      '銭湯の帰り道がいちばん好きな道かもしれない。',
    ],
    habits: [
      '今日は{谷中|神保町|高円寺|清澄白河|根津}を{4000-14000}歩。{猫に二回会った|たい焼きを買った|知らない坂をのぼった|古い看板を見つけた}。 #散歩',
    ],
    replies: [
      'Saving this for when I finally get to Tokyo. #walking',
      'いいですね！ (I have been practising.)',
    ],
  },
  {
    profile: {
      handle: 'layla_q',
      name: 'ليلى قاسم',
      bio: 'مترجمة. أجمع الكلمات التي لا تُترجم.',
      location: 'عمّان',
      followers: 11200,
      look: ['olive', 'black', 'long'],
      scene: 'dunes',
    },
    lang: 'ar',
    hours: [5, 8, 9, 20, 21],
    lines: [
      'صباح الخير. قهوة بالهيل، وصفحة بيضاء، وجملة واحدة ترفض أن تُترجم.',
      ['في وادي رم، حتى الصمت له صدى.', 'dunes'],
      'قضيت ثلاث ساعات أبحث عن كلمة، ثم قالتها جدتي على الهاتف دون أن تنتبه. #ترجمة',
      'السَّمَر: حديث الليل مع من تحب. أحتاج إلى سطر كامل لأقولها بالإنجليزية.',
      'مقالتي الجديدة عن ترجمة الأمثال: https://kalimat.example.org/amthal',
      'المكتبة التي لا تضيع فيها ليست مكتبة.',
    ],
    habits: [
      'ترجمت اليوم {3-10} صفحات من {الرواية|الديوان|المذكرات|كتاب الرحلات}، {وحذفت نصفها|وبقيت كلمة واحدة عنيدة|وبرد الشاي مرتين|وأنا راضية عن سطر واحد}. #ترجمة',
    ],
    replies: [
      'Cannot wait to read it in your English.',
      'That is more pages than I managed all week. #writing',
    ],
  },
  {
    profile: {
      handle: 'mateo_hornea',
      name: 'Mateo Quiroga',
      bio: 'Panadero. Despierto desde las cuatro.',
      location: 'Oaxaca',
      followers: 4100,
      look: ['tan', 'black', 'short'],
      scene: 'tiles',
    },
    lang: 'es',
    hours: [4, 5, 10, 14],
    lines: [
      'La masa madre cumple doce años. Ya contesta mal y no quiere levantarse.',
      'El ingrediente secreto es empezar ayer. #pan',
      ['Levantamos el piso viejo de la panadería y debajo estaba esto.', 'tiles'],
      'Una niña pagó su concha con un dibujo de la concha. Cuadra la caja.',
      'La receta de mi abuela, con «un poquito» traducido a gramos: https://horno.example.com/yema #pan',
      ['Lo bueno de entrar a las cuatro: este cielo es solo mío.', 'night'],
    ],
    habits: [
      'Hoy salieron {60-240} {conchas|bolillos|hogazas|panes de yema}. {A las nueve no quedaba nada|La calle entera huele a mantequilla|Me guardé dos|El horno se portó bien}. #pan',
    ],
    replies: ['It is unkind to post this before breakfast.', 'One of each, por favor.'],
  },
];
