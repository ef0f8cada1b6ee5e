import type { MemoryVocabulary } from './memory-vocabulary.js';

const WEEKDAY = '(pazartesi|sali|carsamba|persembe|cumartesi|cuma|pazar)';
/** The genitive and the copula: "annemin", "annemdir". */
const ROLE_SUFFIX = '(iz|uz)?(in|un|dir|dur)?';

const COPULA_SUFFIX = '([dt][iu]r)?';

function addSuffix(suffix: string, terms: string): string {
  return terms
    .split(',')
    .map((term) => `${term.trim()}${suffix}`)
    .join(',');
}

export const TURKISH_MEMORY_VOCABULARY: MemoryVocabulary = {
  languageMarkers: `
    [a-z]*[iu]yo[rmz]*, [a-z]*(mek|mak|lari|leri), bir, benim, hep, ve, icin, artik, cok, ile,
    arkadas*, kardes*, hedef*, her (gun|sabah|aksam|hafta|ay)`,
  rememberCommands: `
    (sunu |bunu )?(?<!m[ae]y[iu] )(unutma|hatirla|not et|not al|aklinda tut|aklinda (olsun|bulunsun)|hafizana (al|kaydet|yaz))( ki)?,
    bilgin olsun, haberin olsun`,
  forgetCommands: `
    (sunu |bunu )?(unut|unutabilirsin)( gitsin)?,
    (notunu|notu|bilgisini|hafizandan|hafizadan) (sil|cikar|kaldir)`,
  openers: `
    aslinda, bu arada, ha, ya, sey, yani, tamam, ayrica, bir de, duzeltme, guncelleme, pardon,
    lutfen,
    (hedefimi|fikrimi|planimi|programimi|rutinimi|karar|fikir) (degistirdim|guncelledim|yukselttim|dusurdum|buyuttum),
    (hedefim|plan|planim|program|programim) degisti, ^vazgectim(?! |$), ^degistirdim,
    yanlis (soyledim|yazdim|soylemisim|yazmisim|olmus|hatirlamisim), duzeltiyorum,
    ^vazgectik(?! |$),
    (hedefi|hedefimizi|plani) (degistirdi|yukseltti|dusurdu|buyuttu|guncelledi)[mk], valla, abi,
    kanka, neyse, (onu )?(bosver|bos ver|unut)( onu)?(?=[\\x2c]),
    dusundum de, dusununce, tekrar dusundum, onun yerine`,
  conjunctions: `ve, ama, fakat`,
  firstPerson: `
    [a-z]*(yorum|yoruz|yom|yoz|maktayim|mekteyim|[aeiu]riz|uruz),
    [a-z]*[a-z](?<!le|la)([aeiu]rim|urum), [a-z]*(larim|lerim)$, [a-z]*m[ae]m$`,
  thirdPerson: `o, onun, kendisi`,
  stopWords: `
    bir, bi, bu, su, ben, benim, biz, bizim, ile, icin, da, ki, cok, daha, az, en, her, gun*,
    hafta*, ay, ayda, yil*, sene*, saat*, dakika*, dk, kez, kere, defa, kadar, once, sonra, iki,
    uc, dort, bes, bin, lira*, tl, hedef*, degil, olarak, var, ye, yi, e, te, ta, dan, den, nin,
    sonu*, tane, mutlaka,
    bin[ei], olsun, diyelim, yer`,
  fillers: `
    hep, hergun, genel*, duzenli, surekli, asla, amac*, hayal*, plan*, dusunuyor*,
    (?<=m[ae]y[ae] )calisiyor*, birak*, eskiden, onun`,
  lightVerbs: `
    gid*, git*, yap*, ed(er|iyor)*, etme*, oyn*, ic(er|iyor|me|mi)*, yi?(yor|erim|emek)*,
    al(ir|iyor|ma|mi)*, ogren*, izl*, dinl*, cik*, basla*, ders*, kurs*, ol(mak|uyor)*,
    ist(iyor|er)*`,

  pastEvents: `
    [a-z]*[a-z][a-z](?<!ken|yar|sim|vak|plas|prak|pra|man|lojis|kah|ya|egi|ogre|ure|yone|tuke|hayal|saa|sana|tak|ka|fiya|haya|sirke|sepe|bile|marke|hizme|diye|sohbe)[dt][iu](m|k),
    [a-z]*[a-z][a-z](?<!sim|ken|ke|ye|kre|haf|al|kahval|par|saa|spaget|sem|stu)[dt][iu]$,
    (aldi|geldi|verdi|odedi|aradi|gitti|tuttu|yapti|dedi), [a-z]*[a-z]m[iu]s(im|um)?$, her zamanki`,
  lastingChanges: `
    (basla|karar ver|degistir|degis|tasin|yerles|birak|vazgec|gec|cikar|yukselt|dusur|indir|artir|guncelle|evlen|nisanlan|bosan|ayril|edin|koy|belirle|emekli ol|mezun ol|ise gir|terfi et|terfi al|yasina gir|yasina bas|dog|kazan|ulas)[dt][iu](m|k|lar|ler)?,
    (tasin|basla|yerles|evlen|gec)m[iu]s,
    (gunune|gunlerine|${WEEKDAY}y?[ae]) (aldim|aldik|cektim|alindi),
    [a-z]*(ordum|[aei]rdim) (?=ama|artik),
    (buyut|ertele|kaydir|niyet et|niyetlen|soz ver|yazil|kaydol|atan)[dt][iu](m|k)?, tayini cikti,
    kaydi, sarkti, ertelendi,
    (?<=hedef* (_ )+)(yaptim|yaptik|cektim|getirdim|oldu|ettim), (?<=gunum _ )oldu,
    (?<=(mudur|sef|baskan|uzman|ogretmen|doktor|avukat|muhendis|memur|amir|yonetici|ortak) )oldu,
    (?<=tayini _ )cikti, dusundum de`,
  pastDays: `
    bugun, dun, bu (sabah|aksam|gece|oglen), gecen (hafta|gun|${WEEKDAY}), az once, demin,
    butun gun`,
  nearFuture: `
    yarin, birazdan, haftaya, bu hafta, hafta ?sonu, ${WEEKDAY}, [a-z]*(ecek|acak),
    [a-z]*[a-z][a-z](rse|rsa|rsem|rsam), belki, (bizde|okulda|evde|yolda|burada|iste|uyuyor)$,
    (bize|yemege|ziyarete) geliyor, (bilmek|uyumak|eklemek|silmek) istiyorum$, tesekkur*, umarim,
    sanirim, rica ederim, dilerim, gorusuruz, bakariz, nasipse, kismetse,
    insallah (_ )+[a-z]*(riz|ruz), keske, [a-z]*[a-z][a-z](sam|sem)`,
  weekdays: `${WEEKDAY}(lari|leri|ya|ye|dan|den)?, hafta ?(sonu|sonlari|ici|icleri)`,
  timesOfDay: `sabah*, oglen*, aksam*, gece*`,
  months: `
    (ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik)*, yaza, yazin,
    kisin, bahar(a|da)`,

  frequencies: `
    her (gun|sabah|oglen|ogle|aksam|gece|hafta|ay|yil|sene|yaz|kis|zaman|firsat|sefer|ogun|yemek|yer|${WEEKDAY})*,
    hergun, hep(?! (yorgun|uykusuz|boyle|beraber)), daima, genelde, genellikle, cogunlukla,
    cogu (zaman|gun|sabah|aksam|gece|hafta|${WEEKDAY})*, surekli, duzenli, sik sik, asla, nadiren,
    mutlaka, gun asiri, ${WEEKDAY}(lari|leri), (sabah|aksam|gece|oglen|yaz|kis)(lari|leri),
    (gunleri|sonlari|aralarinda), hafta ?(ici|icleri|sonlari),
    (gunde|haftada|ayda|yilda|senede) (bir|iki|uc|dort|bes|alti|birkac|en az|[0-9]+), aliskanli*,
    rutin(im|imiz)*, rituel(im|imiz), gelenegimiz, her _ (gunu|sabahi|aksami), her _ bir,
    hic (aksatma|kacirma)*, aksatmadan, sabah aksam, adetim*, huyum*, devamli, ekseriya,
    firsat buldukca, (iki|uc) (gunde|haftada|ayda) bir, gunluk (olarak),
    [a-z]*(madan|meden) (_ )?(_ )?[a-z]*m[ae](m|yiz), [a-z]*s[iu]z (_ )?[a-z]*[ae]m[ae]m,
    vazgecilmezim*,
    (${WEEKDAY}|hafta ?sonu)(?= (.+ )?(?!(verir|oder|alir|arar|bakar|gelir|halleder|ugrar|yollar|gonderir|gorusur|konusur)[iu][mz])[a-z]*[a-z](?<!le|la)[aeiu]r[iu][mz]$),
    ${WEEKDAY}([\\x2c]| ve)? ${WEEKDAY}(?= .+yor(um|uz)$), ^${WEEKDAY} =,
    (?<=^${WEEKDAY} .+)(gunudur|gunumdur|gunumuzdur|gunum$),
    (yemeginden|kahvaltidan|isten|yemekten) (sonra|once)(?= .+yor(um|uz)$), bos (zaman|vakit)lar*,
    gelenek(tir)?, gelenegi*, adettir, klasiktir`,
  weakFrequencies: `
    [a-z]*[a-z](?<!le|la|inte|ke)([aeiu]rim|urum|[aeiu]riz|uruz)$, [a-z]*(madan|meden) once,
    isten (sonra|once), is cikis*, ise _ (gidiyorum|gidip geliyorum), bazen`,
  preferences: `
    tercih ed*, en sevdigim, hobim*, vejetaryenim, veganim,
    (evden|uzaktan|olarak|[a-z]*'[dt][ae]) (calisiyorum|yasiyorum|oturuyorum),
    [a-z]*(mayi|meyi) (cok )?(seviyorum|severim), (yemem|icmem|kullanmam)`,
  goalStatements: `
    hedef*, amac(im|imiz), hayal(im|imiz), niyet(im|imiz|indeyim|liyim), plan(im|imiz),
    biriktiriyo*, biriktirmekte*, birikim yapiyo*,
    (kenara|koseye) (_ )?(_ )?(koyuyor|atiyor|ayiriyor)*, hazirlaniyo(rum|ruz|m|z),
    icin (antrenman yapiyor|calisiyor)(um|uz), ogreniyo(rum|m), ogrenmeye basladim, kararliyim,
    kafaya koydum, kendime soz verdim,
    (bu (yil|sene)|seneye|kadar|gelecek (yil|sene)) (_ )+[a-z]*(ecegim|acagim|ecegiz|acagiz|cem|cam),
    (?!(ekmek|yemek|kaymak|cakmak|parmak|irmak|damak)$)[a-z]*[a-z](mek|mak)$, gayem, dilegim,
    arzum, istegim, derdim, niyet ettim, niyetlendim, para (ayiriyor|topluyor|artiriyor|atiyor)*,
    kumbara*, azimliyim, pesindeyim,
    (ocak|subat|mart|nisan|mayis|haziran|temmuz|agustos|eylul|ekim|kasim|aralik|yaz|bahar)* (_ )+(kos|bitir|ogren|biriktir|tamamla|kazan|gec)(ecegim|acagim|ecegiz|acagiz),
    (bu (yil|sene)) (_ )+[a-z]*m[ae]m (lazim|gerek)*, [a-z]*m[ae]m (lazim|gerek)* bu (yil|sene),
    biriktirdigim`,
  intentions: `
    (ist|arzu ed|arzulu|dil)i?(yorum|yoruz|yom|yoz|erim|eriz),
    [a-z]*(maya|meye) (calisiyo|karar verdi|ugrasiyo|gayret ed|niyet)*,
    [a-z]*(mayi|meyi) (dusunuyor|planliyor|umuyor|amacliyor|hayal ediyor)*,
    (arzusu|amaci|umudu|karari|istegi|niyeti|emeli|gayesi|dusuncesi|hevesi)nd[ae](yim|yiz)`,
  selfDescriptions: `
    ^(?![a-z]*[0-9])_( _)?( _)?( _)?(?<=[iu]m|var)$, (sifrem|parolam|numaram|ibanim)*`,
  passingStates: `^(cok |biraz )?hastayim, agri*, hissed*, ates*, grip*, nezle*`,

  changeMarkers: `
    artik, simdi, bundan (sonra|boyle), su an*, aslinda, yeni, degis*, tasin*, yerlesti, guncelle*,
    cikardim, yukselttim, dusurdum, indirdim, artirdim, oldu, girdi, (?<=[ae] )aldi[mk],
    son zamanlarda, yanlis, pardon, duzelt*, tayin*, atandi, gayri, meger, yukseltti*, dusurdu*,
    buyuttu*, cikardik, erteledi*, kaydi, kaydirdi*, alindi, beri,
    (?<=hedef* (_ )+)(yaptim|yaptik|cektim|getirdim), bu aralar, ertelendi, sarkti`,
  substitutionMarkers: `
    yerine, artik degil, gectim, gectik, gecti, degistirdim, vazgectim, birakip, degil, vazgectik, degistirdik,
    (plan|planim|hedef|hedefim) degisti, bosver, bos ver, unut,
    olsun$, diyelim`,
  routineChanges: `
    artik (_ )+[a-z]*(yorum|yoruz|yom|rim|riz), artik (_ )?${WEEKDAY}, bundan (sonra|boyle),
    yerine (_ )+[a-z]*(yorum|yoruz|yom), (birakip|[a-z]*[dt][ae]n) _ gectim,
    (gunune|gunlerine|${WEEKDAY}y?[ae]) (aldim|aldik|cektim|alindi|kaydi), hedef*`,
  additionMarkers: `ayrica, bir de, hem`,
  stopMarkers: `
    (?<![ae] )birakti*, vazgectim, (?<=artik .+)[a-z]*m[iu]yor(um|uz)?,
    [a-z]*m[iu]yor(um|uz)? artik, ayrildi, (?<=(sevgilimden|esimden) )ayrildi[mk],
    hedefime ulastim, eskiden, degil$`,
  outdatedPhrases: `
    (?<!onun )(?!onun)_( (gunleri|gunu|km|kitap|bin|lira|tl))? (yerine|degil( de)?)(?= _),
    onun yerine, _ (birakip|ayrilip),
    [a-z0-9]+'?[dt][ae]n(?= _( _)? (tasindi|gecti|gectim|cikardim|yukselttim|dusurdum|indirdim|aldim|aldik))`,

  reasons: `^.+ (yuzunden|nedeniyle|sebebiyle|dolayi|oldugu(m)? icin|var diye), cunku .+`,

  roles: addSuffix(
    ROLE_SUFFIX,
    `arkadasim, dostum, kankam, kardesim, kardeslerim, abim, agabeyim, ablam, ikizim, kuzenim, teyzem, halam, amcam, dayim, yengem, enistem, yegenim, oglum, kizim, cocugum, cocuklarim,
    bebegim, torunum, anneannem, babaannem, ninem, dedem, kayinvalidem, kaynanam, kayinpederim, kayinbiraderim, gorumcem, baldizim, eltim, bacanagim, gelinim, damadim,
    komsum, meslektasim, ortagim, musterim, ailem, annemler, kedim, kopegim,
    bacim, biraderim, dunurum, kirvem, kaynim, emmim, ustam, ustabasim, kalfam, ciragim, kiracim, ogrencim, hemsehrim, ahbabim, kankim, hanimim, refikam, zevcem`,
  ),
  exclusiveRoles: addSuffix(
    ROLE_SUFFIX,
    `annem, babam, (esim|karim|kocam|sevgilim|nisanlim|(kiz|erkek) arkadasim), (patronum|mudurum|yoneticim|sefim|amirim), ev sahibim, (ev|oda) arkadasim,
    (antrenorum|kocum|egitmenim), (hocam|ogretmenim), danismanim, asistanim, doktorum, discim, (kuaforum|berberim), muhasebecim, avukatim, bakici(m|si)`,
  ),
  possessives: `benim, bizim, cocuklarin`,
  copulas: `benim, bizim, =`,
  namingVerbs: `
    adi, ismi,
    yenisi`,
  introductions: `adinda, isminde, isimli, diye bir`,
  relations: `
    (arkadasiz|dostuz|komsuyuz|ortagiz|kuzeniz|kardesiz|evliyiz|nisanliyiz|sevgiliyiz),
    ayni (evde|ofiste|odada|sinifta) (yasiyor|kaliyor|calisiyor|oturuyor)*,
    [a-z]*[dt][ae]n (beri )?taniyorum,
    ^_[\\x27]n?[iu]n (sevgilisi|esi|karisi|kocasi|kizi|oglu|kardesi|kedisi|kopegi)(nin adi)? _$,
    (yildir|senedir|beri) (tanirim|taniyorum|tanisiriz|tanisiyoruz)`,
  traits: `
    sever, seviyor, bayilir, bayiliyor, sevmez, nefret ed*, en sevdigi, hayrani, caliyor, oynuyor,
    yil ?donum*,
    (yetistir|besl|pisir|ciz|or|dik|soyl|yaz|ok|topl|biriktir|gez|tut|cal|oyn|yuz|kos|sur|ugras|ilgilen)(er|ar|ir|ur|iyor|uyor|iyo|uyo)$,
    merakli*, duskun*, tutkun*, hastasi, delisi, asigi, hobisi, bayiliyo, seviyo, taraftari,
    [a-z]*(cilik|culuk|cilig[a-z]*) yap*, (resim|yemek|pasta|spor|dans|muzik|seramik) yap*,
    (cok )?(komik|tatli|comert|utangac|caliskan|zeki|konuskan)(tir|dir)?$,
    (kedisi|kopegi|cocugu|kizi|oglu|ikizleri|dukkani|bahcesi|teknesi|kafesi) var,
    [a-z]*[\\x27]l[iu](dir)?$`,
  professions: addSuffix(
    COPULA_SUFFIX,
    `
    hemsire, ogretmen, doktor, muhendis, muhendisi, avukat, yazilimci, mimar, asci, disci, eczaci,
    muhasebeci, ogrenci, polis, asker, memur, gazeteci, veteriner, garson, tasarimci, bankaci,
    mudur, esnaf, terzi, berber, kuafor, sofor, ebe, psikolog, diyetisyen, akademisyen, hakim,
    savci, pilot, hostes, ciftci, tamirci,
    cerrah, hekim, marangoz, ressam, yazar, muzisyen, tercuman, cevirmen, teknisyen, tekniker,
    usta, isci, kaptan, subay, noter, kasap, manav, bakkal, kasiyer, sekreter, antrenor, editor,
    grafiker, uzman, yonetici, danisman, asistan, ev hanimi, issiz, muteahhit, kurye, barista,
    *terapist`,
  ),
  likelyProfessions: `[a-z]*[a-z][a-z][a-z]c[iu](dir|dur)?( oldu)?$`,
  birthday: `dogum ?gun*, dogumlu, dogdu`,
  residence: `
    yasiyo(r|rlar)?, yasar(lar)?$, oturuyo(r|rlar)?, oturur(lar)?, ikamet*, tasin(di|mis|iyor)*,
    yerles(ti|mis)*, kaliyor,
    (?<=(artik|simdi|su an|su anda) )[a-z]*[\\x27][dt][ae]$, [a-z]*[\\x27][dt][ae] artik$,
    tayini (_ )?cikti`,
  job: `
    calisiyor?, calisir, gorev yap*, calismaya basladi, ise (girdi|basladi), is degistirdi, isi,
    emekli, terfi, isletiyor, [a-z]*[\\x27]y?[ae] (gecti|girdi)`,
  school: `okuyor, sinif(a|ta), universite(ye|de|yi), lise(ye|de), mezun`,
  age: `yasinda, yasina`,
  partner: `evli, evlendi, nisanli, nisanlandi, bosandi, bekar`,
};
