import type { WordGroup } from '../../lexicon/vocabulary.js';

export const TURKISH_JOURNAL: WordGroup[] = [
  {
    activityKey: 'run',
    phrases: 'koşu, koş-, koşu bandı, maraton, yarı maraton, jogging, tempolu koşu',
  },
  {
    activityKey: 'walk',
    phrases: `
      yürüyüş, yürü-, doğa yürüyüşü, trekking, hiking, köpeği gezdir-, turla-, gezdir-,
      volta at-, yürüyüşe çık-`,
  },
  { activityKey: 'walk', markers: ['pastime'], phrases: 'dolaş-, gez-' },
  {
    activityKey: 'cycle',
    phrases: `
      bisiklet sür-, bisiklete bin-, bisiklet turu, pedalla-, pedal çevir-, bisikletle,
      kondisyon bisikleti, kondisyon bisikletine bin-, sabit bisiklet`,
  },
  { activityKey: 'cycle', markers: ['pastime'], phrases: 'bisiklet' },
  { activityKey: 'cycle', category: 'fitness', phrases: 'spinning' },
  { activityKey: 'swim', category: 'fitness', phrases: 'yüzme, yüz-, havuz, denize gir-' },
  {
    activityKey: 'gym',
    category: 'fitness',
    phrases: `
      spor, spor salonu, salona git-, salonda, fitness, gym, antrenman, antreman, idman,
      egzersiz, ağırlık, ağırlık çalış-, kardiyo, crossfit, hiit, şınav, mekik, barfiks, squat,
      plank, bacak günü, eliptik, kürek`,
  },
  { activityKey: 'yoga', category: 'fitness', phrases: 'yoga, pilates, reformer, esneme, esne-' },
  {
    activityKey: 'read',
    phrases: 'oku-, okuma, kitap oku-, roman oku-, kitabı bitir-, kitabımı bitir-',
  },
  { activityKey: 'meditate', phrases: 'meditasyon, nefes egzersizi, nefes çalışması' },
  {
    activityKey: 'study',
    phrases: `
      ders çalış-, soru çöz-, test çöz-, sınava çalış-, ingilizce çalış-, almanca çalış-,
      kelime çalış-, tez yaz-`,
  },
  {
    activityKey: 'other',
    category: 'fitness',
    phrases: `
      tenis, squash, badminton, padel, masa tenisi, pinpon, golf, futbol, halı saha, halısaha,
      halı saha maçı, basketbol, basket, voleybol, hentbol, tırmanış, boks, kickboks, kick boks,
      judo, karate, tekvando, güreş, eskrim, kayak, snowboard, paten, buz pateni, kaykay, sörf,
      kano, yelken, dalış, binicilik, dans, zumba, tango, jimnastik, okçuluk, ip atla-, maç yap-,
      top oyna-, kürek çek-, aerobik, bale dersi, halk oyunları, halay, salsa, atletizm,
      muay thai, aikido, kaya tırmanışı, su jimnastiği, bocce, kayak yap-`,
  },
  {
    activityKey: 'other',
    phrases: `
      tırman-, dans et-, resim yap-, çiz-, örgü, ör-, dikiş, seramik, bahçe işi, bahçeyle uğraş-,
      gönüllü, şarkı söyle-, koro, satranç, prova, oyna-, balık tut-, balığa çık-, fotoğraf çek-,
      günlük yaz-, kod yaz-, kamp, ata bin-, pratik, nakış, dantel, hat sanatı, ahşap, maket,
      mandala, boyama, bahçe sula-, çapa, budama, tığ işi, beste, doğaçlama, kuş gözlem, çapala-,
      buda-, fide dik-, odun kır-, zeytin topla-, türkü söyle-, avlan-, olta at-`,
  },
  {
    activityKey: 'other',
    markers: ['pastime'],
    phrases: `
      gitar, piyano, keman, bağlama, saz, ud, ney, bateri, davul, ukulele, flüt, resim, çizim,
      bulmaca, sudoku, podcast, dizi, belgesel, temizlik, ingilizce, almanca, ispanyolca,
      fransızca, müzik`,
  },
  {
    markers: ['perform'],
    phrases: 'git-, yap-, izle-, seyret-, katıl-, dinle-, bitir-, çalış-, çal-, tamamla-',
  },
  {
    phrases: `
      ol-, et-, kal-, dön-, kalk-, uyan-, in-, gir-, sür-, geç-, düş-, başla-, bit-, bak-,
      bekle-, otur-, getir-, koy-, sok-, kaçır-, unut-, bozul-, kır-, aç-, topla-, temizle-,
      yaz-, de-, iste-, düşün-, dinlen-, taşın-, öğren-, kullan-, seç-, çıkar-, karar ver-, iş,
      ofis, toplantı, ev, havalimanı, havaalanı, otogar, park, sahil, plaj, kütüphane, şehir,
      orman, hava, para, randevu, sunum, mülakat, trafik, mesai, yurt dışı, zaman, vakit, yer,
      salon, kapı, bura, ora, insan, durum, konu, yoğun, ön, kas, sağ, sol, kaybet-, standup,
      deadline, tak-, ayır-, bas-`,
  },
  {
    markers: ['eat'],
    phrases: `
      ye-, yi-, iç-, pişir-, atıştır-, yemek ye-, yemek yap-, kahvaltı et-, kahvaltı yap-,
      yemek hazırla-, kahvaltı hazırla-, tıkın-, mideye indir-, demle-`,
  },
  {
    category: 'restaurant',
    markers: ['meal'],
    phrases: `
      yemek ye-, yemek yap-, kahvaltı et-, kahvaltı yap-, yemek hazırla-, kahvaltı hazırla-,
      yemeğe çıkar-`,
  },
  { category: 'fees', markers: ['dominant', 'spend'], phrases: 'ceza ye-, cezası ye-' },
  {
    markers: ['meet'],
    phrases: `
      buluş-, takıl-, görüş-, sohbet et-, muhabbet et-, lafla-, dertleş-, vakit geçir-,
      zaman geçir-, bir araya gel-, toplan-, misafir, misafirlik, ağırla-, buluşma, parti,
      doğum günü partisi, aile yemeği, ailecek, ailece, hasret gider-, bize gel-,
      görüntülü konuş-, kına, sohbet, muhabbet, altın günü, gün toplantısı, kahveye gel-,
      çaya gel-, yemeğe gel-, oturmaya git-, oturmaya gel-, ziyarete git-, ziyarete gel-,
      misafirliğe git-, yılbaşı partisi, veda yemeği, ekip yemeği, mezunlar, kahvede otur-,
      çene çal-, iki lafın belini kır-, hoşbeş, taziye, gün yap-, güne git-, kabul günü,
      oturmaya, çaya git-, iftara git-, düğüne git-, nişana git-`,
  },
  {
    markers: ['encounter'],
    phrases: `
      gör-, uğra-, ziyaret, ziyaret et-, ara-, konuş-, karşılaş-, rastla-, tanış-, davet et-,
      çağır-, yemeğe çıkar-, kutla-, yardım et-, telefonlaş-`,
  },
  {
    markers: ['relative'],
    phrases: `
      anne, annem, baba, babam, annemler, babamlar, abla, abi, ağabey, kardeş, kız kardeş,
      erkek kardeş, oğlum, oğul, kızım, çocuklar, eşim, karım, kocam, hanım, sevgili,
      kız arkadaş, erkek arkadaş, nişanlım, anneanne, babaanne, nine, dede, torun, teyze, hala,
      halam, amca, dayı, yenge, enişte, kuzen, yeğen, kayınvalide, kaynana, kayınpeder, görümce,
      baldız, bacanak, elti, aile, akraba, arkadaş, dost, kanka, kanki, ev arkadaşı, iş arkadaşı,
      komşu, patron, müdür, ekip, kızlar, bizimkiler, tayfa, valide, peder, bey, gelin, damat,
      dünür, kayınço, kayınbirader, ikiz, ufaklık, torunlar, sınıf arkadaşı, oda arkadaşı,
      eski dost, ortak, sevgilim, flört, manita, hatun, anneciğim, babacığım, cici anne, kirve,
      oğlan, kız, kızcağız, bizim oğlan, bizim kız, çocuk, herif, bizim bey, benim bey,
      bizim hanım, emmi, nene, ninem, anam, babaannem, çırak, kalfa, eleman, hemşeri, ahbap,
      kardeşim, birader, bro, panpa, mesai arkadaşı, devrem, asker arkadaşı, komşular, hanımlar,
      beyler`,
  },
  {
    markers: ['sleep'],
    phrases: `
      uyu-, uyku, şekerleme, uyuyakal-, uyuyamadım, uyumadım, uykusuz, uyku tutmadı,
      gözümü kırpmadım, uykumu al-, uykumu alamadım`,
  },
  {
    markers: ['symptom'],
    phrases: `
      baş ağrısı, migren, ateş, ateşim, öksürük, öksür-, nezle, grip, soğuk algınlığı, üşüt-,
      covid, korona, faranjit, bronşit, sinüzit, bulantı, midem bulan-, mide bulantısı, kus-,
      ishal, kabız, başım dön-, baş dönmesi, kramp, regl, adet oldum, şişkinlik, reflü,
      midem yan-, alerji, egzama, astım, burnum ak-, burnum tıkalı, hapşır-, titreme, hasta,
      hastalan-, halsiz, halsizlik, kırgınlık, rahatsız, akşamdan kalma, uykusuzluk, burk-,
      sakatlan-, incit-, tutul-, zehirlen-, enfeksiyon, panik atak, tansiyon, nabız, şekerim,
      kilom, tartıl-, tartı, çarpıntı, ağrı, ağrı-, sancı, zonkla-, sızla-, başım çatla-, hamlık,
      kilo ver-, kilo al-, şifayı kap-, midem bozul-, midem kötü, baş ağrı-, diş ağrısı,
      bel ağrısı, karın ağrısı, boğaz ağrısı, mide ağrısı, hazımsızlık, gaz sancısı, aft, uçuk,
      çınlama, romatizma, kireçlenme, fıtık, nefes darlığı, sesim kısıl-, üşüme, ateşlen-,
      ateşim çık-, soğuk al-, nevazil, kaşıntı, döküntü, sivilce, morar-, kolesterol, kan şekeri,
      tansiyonum, adet sancısı, regl sancısı, mide kramp, kas ağrısı, uyuşma, ateş bas-,
      keyifsizlik, boğazım şiş, burnum tıkan-, nezleyim, gribim, kırıklık, takatim yok,
      dermanım yok, mecalim yok, başım kazan, içim bulan-, midem ekşi-, cırcır, bel fıtığı,
      belim koptu, belim tutul-, boynum tutul-, dizlerim tutmuyor, ayaklarım şiş-, su topla-,
      şekerim çık-, şekerim düş-, tansiyonum çık-, tansiyonum düş-, tansiyonum fırla-,
      güneş çarp-, cereyanda kal-, balgam, hırıltı`,
  },
  { markers: ['ache'], phrases: 'acı-, şiş-, yan-, kaşın-, şişti, tutuk, ağrılı, şiş' },
  {
    markers: ['body_part'],
    phrases: `
      başım, belim, sırtım, boynum, omzum, dizim, bileğim, bacağım, bacaklarım, ayağım,
      ayaklarım, midem, karnım, boğazım, dişim, kulağım, gözlerim, kolum, dizlerim, eklemlerim,
      parmağım, topuğum, omuzlarım, kalçam, gözüm, burnum, elim, kaslarım, her yerim, vücudum,
      göğsüm`,
  },
  {
    markers: ['feel'],
    phrases: `
      hisset-, hissed-, moral, keyif, keyfim, ruh halim, modum, mod, psikolojim, enerjim`,
  },
  {
    mood: 5,
    phrases: `
      çok mutlu, aşırı mutlu, havalara uç-, mutluluktan uç-, harika bir gün, harika gün,
      muhteşem bir gün, mükemmel bir gün, süper bir gün, en güzel gün, bomba gibi, harikayım,
      süperim, dünyalar benim, bulutların üstünde, çok sevin-`,
  },
  {
    mood: 4,
    phrases: `
      mutlu, mutluluk, huzurlu, huzur, keyifli, neşeli, sakin, rahatla-, gururlu, gurur duy-,
      heyecanlı, motive, enerjik, umutlu, minnettar, memnun, dinç, zinde, sevin-, sevinçli,
      iyiyim, keyfim yerinde, moralim yerinde, güzel bir gün, güzel gün, iyi bir gün,
      verimli bir gün, içim rahat, eğlen-, pozitif, dingin, formumda, keyiflen-, neşelen-,
      ferahla-, içim açıl-, kuş gibi, yüzüm gül-, şen, hevesli, coşkulu, minnet, şükret-,
      tazelen-, dinlenmiş, keyfim gıcır, içim ferah, gönlüm hoş, gönlüm rahat,
      keyfime diyecek yok, keyifler yerinde, keyifler gıcır, mis gibi hisset-, yüreğim ferah,
      mest ol-, bahtiyar, mesut oldum, sevinçten, gururlan-, duygulan-, gönlüm ferah, ferah,
      sevinç, neşe, huzur dolu`,
  },
  {
    mood: 3,
    phrases: `
      idare eder, eh işte, şöyle böyle, yorgun, yorgunluk, sıkıl-, durgun, dalgın, kararsız,
      duygusal, uykulu, isteksiz, orta şeker, fena değil, nostaljik, özle-, yorul-,
      pestilim çık-, canım çık-, haşat, pert, perte çık-, hurdaya dön-, turşum çık-, mayış-,
      miskin, bezdim`,
  },
  {
    mood: 2,
    phrases: `
      üzgün, üzül-, mutsuz, kaygılı, kaygı, endişeli, endişelen-, stresli, stres, gergin, geril-,
      sinirli, sinirlen-, sinir ol-, sinirim bozul-, sinirlerim bozuk, kızgın, öfkeli, bunal-,
      daral-, bık-, bıkkın, bitkin, tüken-, yalnızım, hayal kırıklığı, kırgın, huzursuz,
      keyifsiz, moralsiz, tatsız, hüzünlü, karamsar, ağla-, kork-, pişman, canım sıkkın,
      canım sıkıl-, sıkkın, moralim bozuk, moralim bozul-, moralim sıfır, keyfim yok,
      keyfim kaç-, tadım yok, havamda değilim, iyi değilim, kötüyüm, kötü bir gün, zor bir gün,
      içim sıkıl-, içim daral-, enerjim yok, motivasyonum yok, pilim bit-, modum düşük,
      halim yok, tedirgin, bittim, bitiğim, bitik, canım çok sıkkın, kafam bozuk, sinir oldum,
      gıcık ol-, delir-, çıldır-, darlan-, içim karar-, panikle-, telaşlı, evhamlı, efkarlı,
      dertli, kederli, buruk, küskün, alıngan, asabi, bezgin, yıpran-, usan-,
      tükenmiş hissediyorum, hevesim kaç-, içim burkul-, içim buruk, yüreğim sıkış-, tepem at-,
      cinlerim tepemde, sigortam at-, canımdan bez-, illallah, gına gel-, kafayı ye-, kafam şiş-,
      moralim yok, neşem yok, tadım tuzum yok, hasret, yalnızlık, sıkıntılı, sıkıntı bas-,
      efkar bas-, ayar ol-, uyuz ol-, tilt ol-, canım burnumda, sinirim tepemde, sinirden,
      sinir küpü, barut gibi, burnumdan solu-, tepem attı, öfkelen-, hiddetli, huysuz, tükenmiş,
      gıcık, aksi, hüzün, keder, sıkıntı, endişe, öfke, kasvet, burukluk, gerginlik, içim yan-, içim acı-,
      içim cız et-, sinirden patlıcam, sinirden patlayacağım, sinirden delircem, sinirden çıldırcam`,
  },
  {
    mood: 1,
    phrases: `
      berbat bir gün, berbat gün, rezalet bir gün, korkunç bir gün, iğrenç bir gün, en kötü gün,
      berbatım, perişan, yıkıl-, mahvol-, çaresiz, umutsuz, depresif, kahrol-, dipteyim, çök-`,
  },
  {
    mood: 5,
    markers: ['evaluation'],
    phrases: 'harika, süper, muhteşem, mükemmel, şahane, efsane, tavan, müthiş',
  },
  {
    mood: 4,
    markers: ['evaluation'],
    phrases: 'iyi, güzel, yerinde, yüksek, rahat, hafif, verimli',
  },
  { mood: 3, markers: ['evaluation'], phrases: 'normal, orta, garip, tuhaf, boş' },
  {
    mood: 2,
    markers: ['evaluation'],
    phrases: 'kötü, bozuk, düşük, yalnız, fena, suçlu, yerlerde',
  },
  { mood: 1, markers: ['evaluation'], phrases: 'berbat, rezalet, korkunç' },
  { activityKey: 'study', markers: ['pastime'], phrases: 'ödev' },
  { markers: ['escort'], phrases: 'götür-, çıkar-, ısmarla-' },
  { activityKey: 'swim', category: 'fitness', markers: ['pastime'], phrases: 'yüzme kursu' },
  { markers: ['employer'], phrases: 'patron, müdür, işveren, ustabaşı' },
  {
    markers: ['child'],
    phrases: `
      oğlum, oğul, oğlan, kızım, kız, çocuk, çocuklar, torun, torunlar, yeğen, ufaklık,
      bizim oğlan, bizim kız`,
  },
  { markers: ['negation'], phrases: 'skip et-, pas geç-' },
  {
    markers: ['label'],
    phrases: `
      vizesinden, vizeden, finalden, finalinden, sınavdan, sınavından, quizden, denemeden,
      bütten`,
  },
  { markers: ['label', 'symptom'], phrases: 'tartıda, kiloyum' },
  { activityKey: 'read', markers: ['pastime'], phrases: 'sesli kitap' },
];
