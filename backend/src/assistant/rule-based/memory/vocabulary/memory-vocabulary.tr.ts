import type { MemoryVocabulary } from './memory-vocabulary.js';

const WEEKDAY = '(pazartesi|sali|carsamba|persembe|cumartesi|cuma|pazar)';
/** The genitive and the copula: "annemin", "annemdir". */
const ROLE_SUFFIX = '(iz|uz)?(in|un|dir|dur)?';

function inflectRoles(roles: string): string {
  return roles
    .split(',')
    .map((role) => `${role.trim()}${ROLE_SUFFIX}`)
    .join(',');
}

export const TURKISH_MEMORY_VOCABULARY: MemoryVocabulary = {
  languageMarkers: `[a-z]*[iu]yor*, [a-z]*(mek|mak|lari|leri), bir, benim, hep, ve, icin, artik, cok, ile, arkadas*, kardes*, hedef*, her (gun|sabah|aksam|hafta|ay)`,
  rememberCommands: `(sunu |bunu )?(unutma|hatirla|not et|not al|aklinda tut|aklinda (olsun|bulunsun)|hafizana (al|kaydet|yaz))( ki)?, bilgin olsun, haberin olsun`,
  forgetCommands: `(sunu |bunu )?(unut|unutabilirsin)( gitsin)?, (notunu|notu|bilgisini|hafizandan|hafizadan) (sil|cikar|kaldir)`,
  openers: `aslinda, bu arada, ha, ya, sey, yani, tamam, ayrica, bir de, duzeltme, guncelleme, pardon, lutfen,
    (hedefimi|fikrimi|planimi|programimi|rutinimi|karar|fikir) (degistirdim|guncelledim|yukselttim|dusurdum|buyuttum), (hedefim|plan|planim|program|programim) degisti, ^vazgectim(?! |$), ^degistirdim`,
  conjunctions: `ve, ama, fakat`,
  firstPerson: `[a-z]*(yorum|yoruz|yom|[aeiu]riz|uruz), [a-z]*[a-z](?<!le|la)([aeiu]rim|urum), [a-z]*(larim|lerim)$, [a-z]*m[ae]m$`,
  thirdPerson: `o, onun, kendisi`,
  stopWords: `bir, bi, bu, su, ben, benim, biz, bizim, ile, icin, da, ki, cok, daha, az, en, her, gun*, hafta*, ay, ayda, yil*, sene*, saat*, dakika*, dk, kez, kere, defa, kadar, once, sonra,
    iki, uc, dort, bes, bin, lira*, tl, hedef*, degil, olarak, var, ye, yi, e, te, ta, dan, den, nin, sonu*, tane, mutlaka`,
  fillers: `hep, hergun, genel*, duzenli, surekli, asla, amac*, hayal*, plan*, dusunuyor*, calisiyor(um|uz), birak*, eskiden, onun`,
  lightVerbs: `gid*, git*, yap*, ed(er|iyor)*, etme*, oyn*, ic(er|iyor|me|mi)*, yi?(yor|erim|emek)*, al(ir|iyor|ma|mi)*, ogren*, izl*, dinl*, cik*, basla*, ders*, kurs*, ol(mak|uyor)*, ist(iyor|er)*`,

  pastEvents: `[a-z]*[a-z][a-z](?<!ken|yar|sim|vak|plas|prak|pra|man|lojis|kah|ya|egi|ogre|ure|yone|tuke|hayal|saa|sana|tak|ka|fiya|haya|sirke|sepe|bile|marke|hizme|diye|sohbe)[dt][iu](m|k),
    [a-z]*[a-z][a-z](?<!sim|ken|ke|ye|kre|haf|al|kahval|par|saa|spaget|sem|stu)[dt][iu]$, (aldi|geldi|verdi|odedi|aradi|gitti|tuttu|yapti|dedi), [a-z]*[a-z]m[iu]s(im|um)?$, her zamanki`,
  lastingChanges: `(basla|karar ver|degistir|degis|tasin|yerles|birak|vazgec|gec|cikar|yukselt|dusur|indir|artir|guncelle|evlen|nisanlan|bosan|ayril|edin|koy|belirle|emekli ol|mezun ol|ise gir|terfi et|terfi al|yasina gir|yasina bas|dog|kazan|ulas)[dt][iu](m|k|lar|ler)?,
    (tasin|basla|yerles|evlen|gec)m[iu]s, (gunune|gunlerine|${WEEKDAY}y?[ae]) (aldim|aldik|cektim|alindi), [a-z]*(ordum|[aei]rdim) (?=ama|artik)`,
  pastDays: `bugun, dun, bu (sabah|aksam|gece|oglen), gecen (hafta|gun|${WEEKDAY}), az once, demin, butun gun`,
  nearFuture: `yarin, birazdan, haftaya, bu hafta, hafta ?sonu, ${WEEKDAY}, [a-z]*(ecek|acak), (bize|yemege|ziyarete) geliyor, (bilmek|uyumak|gormek|eklemek|silmek) istiyorum$, tesekkur*, umarim, sanirim, rica ederim, dilerim, gorusuruz, bakariz`,
  weekdays: `${WEEKDAY}(lari|leri|ya|ye|dan|den)?, hafta ?(sonu|sonlari|ici|icleri)`,
  timesOfDay: `sabah*, oglen*, aksam*, gece*`,
  months: `(ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik)*, yaza, yazin, kisin, bahar(a|da)`,

  frequencies: `her (gun|sabah|oglen|ogle|aksam|gece|hafta|ay|yil|sene|yaz|kis|zaman|firsat|sefer|ogun|yemek|yer|${WEEKDAY})*, hergun, hep, daima, genelde, genellikle, cogunlukla, cogu (zaman|gun|sabah|aksam),
    surekli, duzenli, sik sik, asla, nadiren, mutlaka, gun asiri, ${WEEKDAY}(lari|leri), (sabah|aksam|gece|oglen|yaz|kis)(lari|leri), (gunleri|sonlari|aralarinda), hafta ?(ici|icleri|sonlari),
    (gunde|haftada|ayda|yilda|senede) (bir|iki|uc|dort|bes|alti|birkac|en az|[0-9]+), aliskanli*, rutin(im|imiz)*, rituel(im|imiz), gelenegimiz,
    [a-z]*[a-z](?<!le|la|inte|ke)([aeiu]rim|urum|[aeiu]riz|uruz)$, [a-z]*(madan|meden) once _ [a-z]*(rim|yorum), ise _ (gidiyorum|gidip geliyorum)`,
  preferences: `tercih ed*, en sevdigim, hobim*, vejetaryenim, veganim, (evden|uzaktan|olarak|[a-z]*'[dt][ae]) (calisiyorum|yasiyorum|oturuyorum), [a-z]*(mayi|meyi) (cok )?(seviyorum|severim), (yemem|icmem|kullanmam)`,
  goalStatements: `hedef*, amac(im|imiz), hayal(im|imiz), niyet(im|imiz|indeyim|liyim), plan(im|imiz), biriktiriyor*, birikim yapiyor*, (kenara|koseye) (_ )?(_ )?(koyuyor|atiyor|ayiriyor)*,
    hazirlaniyor(um|uz), icin (antrenman yapiyor|calisiyor)(um|uz), ogreniyorum, ogrenmeye basladim, kararliyim, kafaya koydum, kendime soz verdim,
    (bu (yil|sene)|seneye|kadar|gelecek (yil|sene)) (_ )+[a-z]*(ecegim|acagim|ecegiz|acagiz|cem|cam)`,
  intentions: `ist(iyorum|iyoruz|iyom|erim), [a-z]*(maya|meye) (calisiyor|karar verdi|ugrasiyor)*, [a-z]*(mayi|meyi) (dusunuyor|planliyor|umuyor|amacliyor|hayal ediyor)*`,
  selfDescriptions: `^(?![a-z]*[0-9])_( _)?( _)?( _)?(?<=[iu]m|var)$, (sifrem|parolam|numaram|ibanim)*`,
  passingStates: `^(cok |biraz )?hastayim, agri*, hissed*, ates*, grip*, nezle*`,

  changeMarkers: `artik, simdi, bundan (sonra|boyle), su an*, aslinda, yeni, degis*, tasin*, yerlesti, guncelle*, cikardim, yukselttim, dusurdum, indirdim, artirdim, oldu, girdi, aldim, aldik, son zamanlarda`,
  substitutionMarkers: `yerine, gectim, gectik, gecti, degistirdim, vazgectim, birakip, degil`,
  additionMarkers: `ayrica, bir de, hem`,
  stopMarkers: `birakti*, vazgectim, [a-z]*m[iu]yor(um|uz)?, ayril(di|dik|dim), iptal ettim, hedefime ulastim, eskiden, degil$`,
  outdatedPhrases: `(?<!onun )(?!onun)_( (gunleri|gunu|km|kitap|bin|lira|tl))? (yerine|degil( de)?)(?= _), onun yerine, _ (birakip|ayrilip),
    [a-z0-9]+'?[dt][ae]n(?= _( _)? (tasindi|gecti|gectim|cikardim|yukselttim|dusurdum|indirdim|aldim|aldik))`,

  roles:
    inflectRoles(`arkadasim, dostum, kankam, kardesim, kardeslerim, abim, agabeyim, ablam, ikizim, kuzenim, teyzem, halam, amcam, dayim, yengem, enistem, yegenim, oglum, kizim, cocugum, cocuklarim,
    bebegim, torunum, anneannem, babaannem, ninem, dedem, kayinvalidem, kaynanam, kayinpederim, kayinbiraderim, gorumcem, baldizim, eltim, bacanagim, gelinim, damadim,
    komsum, meslektasim, ortagim, musterim, ailem, annemler, kedim, kopegim`),
  exclusiveRoles:
    inflectRoles(`annem, babam, (esim|karim|kocam|sevgilim|nisanlim|(kiz|erkek) arkadasim), (patronum|mudurum|yoneticim|sefim|amirim), ev sahibim, (ev|oda) arkadasim,
    (antrenorum|kocum|egitmenim), (hocam|ogretmenim), danismanim, asistanim, doktorum, discim, (kuaforum|berberim), muhasebecim, avukatim, bakicim`),
  possessives: `benim, bizim`,
  copulas: `benim, bizim`,
  namingVerbs: `adi, ismi`,
  introductions: `adinda, isminde, isimli, diye bir`,
  traits: `sever, seviyor, bayilir, bayiliyor, sevmez, nefret ed*, en sevdigi, hayrani, caliyor, oynuyor, yil ?donum*`,
  professions: `hemsire, ogretmen, doktor, muhendis*, avukat, yazilimci, mimar, asci, disci, eczaci, muhasebeci, ogrenci, polis, asker, memur, gazeteci, veteriner, garson, tasarimci, bankaci, mudur, esnaf`,
  birthday: `dogum ?gun*, dogumlu, dogdu`,
  residence: `yasiyor(lar)?, yasar$, oturuyor(lar)?, oturur, tasin(di|mis|iyor)*, yerles(ti|mis)*, kaliyor`,
  job: `calisiyor, calisir, calismaya basladi, ise (girdi|basladi), is degistirdi, isi, emekli, terfi, isletiyor, gecti`,
  school: `okuyor, sinif(a|ta), universite(ye|de|yi), lise(ye|de), mezun`,
  age: `yasinda, yasina`,
  partner: `evli, evlendi, nisanli, nisanlandi, bosandi, bekar`,
};
