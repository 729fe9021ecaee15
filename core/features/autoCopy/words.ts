/** How a language says it, in lower case. Alternatives are separated by `|`. */
export interface Wording {
  /** `…` stands where a label may name what it copies, as in "Copy link" and "Link kopieren". */
  copy: string;
  cut: string;
  /** Found anywhere in a confirmation, so a stem covers every gender and number. */
  copied: string;
}

export const WORDINGS: Readonly<Record<string, Wording>> = {
  ar: { copy: 'نسخ …|انسخ …', cut: 'قص', copied: 'تم نسخ|تم النسخ|نسخت' },
  bg: { copy: 'копиране …|копирай …', cut: 'изрязване', copied: 'копиран' },
  bn: { copy: '… কপি করুন|… কপি', cut: 'কাট করুন|কাটুন', copied: 'কপি করা হয়েছে|কপি হয়েছে' },
  cs: { copy: 'kopírovat …|zkopírovat …', cut: 'vyjmout', copied: 'zkopírován' },
  da: { copy: 'kopiér …', cut: 'klip', copied: 'kopieret' },
  de: { copy: '… kopieren', cut: 'ausschneiden', copied: 'kopiert' },
  el: { copy: 'αντιγραφή …', cut: 'αποκοπή', copied: 'αντιγράφηκ|αντιγράφτηκ' },
  en: { copy: 'copy …', cut: 'cut', copied: 'copied' },
  es: { copy: 'copiar …', cut: 'cortar', copied: 'copiad|se copió' },
  fa: { copy: 'کپی …', cut: 'برش', copied: 'کپی شد' },
  fi: { copy: 'kopioi …', cut: 'leikkaa', copied: 'kopioitu|kopioitiin' },
  fil: { copy: 'kopyahin …', cut: 'i-cut', copied: 'nakopya|kinopya' },
  fr: { copy: 'copier …', cut: 'couper', copied: 'copié' },
  he: { copy: 'העתק …|העתקה …|העתקת …', cut: 'גזירה|גזור|חיתוך', copied: 'הועתק' },
  hi: { copy: '… कॉपी करें|… कॉपी', cut: 'काटें|कट करें', copied: 'कॉपी किया|कॉपी की गई|कॉपी हो ग|कॉपी कर लिया' },
  hr: { copy: 'kopiraj …', cut: 'izreži', copied: 'kopiran' },
  hu: { copy: 'másolás …|… másolása', cut: 'kivágás', copied: 'másolva' },
  id: { copy: 'salin …', cut: 'potong', copied: 'disalin|tersalin' },
  it: { copy: 'copia …', cut: 'taglia', copied: 'copiat' },
  ja: { copy: '…コピー|…コピーする', cut: '切り取り|カット', copied: 'コピーしました|コピーされました|コピー済み' },
  ko: { copy: '… 복사|… 복사하기', cut: '잘라내기', copied: '복사되었|복사됐|복사됨|복사했|복사 완료' },
  nb: { copy: 'kopier …', cut: 'klipp ut', copied: 'kopiert' },
  nl: { copy: '… kopiëren|kopiëren …|kopieer …', cut: 'knippen', copied: 'gekopieerd' },
  pl: { copy: 'kopiuj …|skopiuj …', cut: 'wytnij', copied: 'skopiowan' },
  pt: { copy: 'copiar …', cut: 'recortar|cortar', copied: 'copiad' },
  ro: { copy: 'copiază …|copiați …', cut: 'decupează|decupați', copied: 'copiat' },
  ru: { copy: 'копировать …|скопировать …', cut: 'вырезать', copied: 'скопирован' },
  sk: { copy: 'kopírovať …|skopírovať …', cut: 'vystrihnúť', copied: 'skopírovan' },
  sv: { copy: 'kopiera …', cut: 'klipp ut', copied: 'kopierad|kopierat' },
  th: { copy: 'คัดลอก…', cut: 'ตัด', copied: 'คัดลอก…แล้ว' },
  tr: { copy: '… kopyala', cut: 'kes', copied: 'kopyalandı' },
  uk: { copy: 'копіювати …|скопіювати …', cut: 'вирізати', copied: 'скопійован' },
  vi: { copy: 'sao chép …', cut: 'cắt', copied: 'đã sao chép|đã được sao chép' },
  'zh-Hans': { copy: '复制…|拷贝…', cut: '剪切', copied: '已…复制|复制成功|已拷贝' },
  'zh-Hant': { copy: '複製…|拷貝…', cut: '剪下', copied: '已…複製|複製成功|已拷貝' },
};

/** Phrases that start like a Copy label and are not one: the word is a noun, or the phrase is an idiom. */
export const LOOKALIKES = 'copy of …|copy that|copia de …|copia di …|نسخ احتياطي';
