import type { WordGroup } from '../../lexicon/vocabulary.js';

export const TURKISH_PURCHASES: WordGroup[] = [
  {
    category: 'restaurant',
    markers: ['meal'],
    phrases: `
      kahvaltı, öğle yemeği, öğlen yemeği, akşam yemeği, yemek, brunch, atıştırmalık, ara öğün,
      iftar, sahur, serpme kahvaltı, piknik, mangal`,
  },
  {
    category: 'restaurant',
    markers: ['venue'],
    phrases: `
      restoran, restorant, lokanta, esnaf lokantası, yemekhane, kantin, büfe, ocakbaşı, balıkçı,
      kebapçı, dönerci, köfteci, pideci, çorbacı, pizzacı, tatlıcı, pastane, kafeterya,
      fast food, steakhouse, börekçi, muhallebici, dürümcü, dinlenme tesisi, mola yeri, tesis,
      aşevi, ciğerci, tostçu, kokoreççi, çiğköfteci, simitçi, kahvaltıcı, öğretmenevi,
      sosyal tesis, kır lokantası`,
  },
  { category: 'restaurant', markers: ['generic'], phrases: 'hesap, menü, adisyon' },
  {
    category: 'restaurant',
    markers: ['food'],
    phrases: `
      döner, dürüm, iskender, kebap, adana kebap, urfa kebap, köfte, çiğ köfte, çiğköfte,
      lahmacun, pide, tantuni, kokoreç, midye, midye dolma, kumpir, tost, sandviç, hamburger,
      burger, pizza, patates kızartması, çorba, mercimek çorbası, işkembe, kelle paça, mantı,
      gözleme, börek, poğaça, açma, simit, boyoz, menemen, omlet, sucuklu yumurta, pilav,
      tavuk pilav, kuru fasulye, karnıyarık, dolma, sarma, musakka, güveç, türlü, ızgara,
      balık ekmek, hamsi tava, meze, salata, suşi, sushi, noodle, ramen, taco, wrap, kanat,
      ciğer, tatlı, baklava, künefe, sütlaç, kazandibi, profiterol, trileçe, dondurma, waffle,
      pasta, kek, cheesecake, kurabiye, kruvasan, lokma, helva, aşure, kestane, mısır,
      patlamış mısır, kumru, ıslak hamburger, lazanya, krep, pankek, kısır, mücver, sulu yemek,
      ev yemeği, tabldot, katmer, tiramisu, sufle, magnolia, cağ kebabı, beyti, ali nazik,
      hünkar beğendi, tandır, çöp şiş, kaburga, kuzu şiş, tavuk şiş, tavuk döner, et döner,
      içli köfte, inegöl, etli ekmek, kır pidesi, pişi, çılbır, kuymak, mıhlama, sahanda yumurta,
      ezogelin, yayla çorbası, beyran, taze fasulye, imam bayıldı, zeytinyağlı, yaprak sarma,
      erişte, şinitzel, nugget, sosisli, patso, goralı, kalamar, kumru sandviç, kadayıf, revani,
      şekerpare, tulumba, güllaç, supangle, keşkül, muhallebi, tavuk göğsü, ekler, san sebastian,
      brownie, donut, çörek, kete, su böreği, kol böreği, poke, falafel, burrito, şiş kebap,
      şiş köfte, bazlama tost, gözlemeci, tirit, keşkek, haşlama, kapuska, bulgur pilavı,
      nohut pilav, kuru pilav, tarhana çorbası, şakşuka, piyaz, cacık, humus, haydari,
      acılı ezme, ciğer şiş, şırdan, mumbar, büryan, hamsili pilav, karalahana, yarım ekmek,
      ekmek arası, çeyrek kokoreç, patates tava, soğan halkası, halka tatlı, şambali, bici bici,
      kazan dibi, pokebowl, bowl, tonkatsu, udon, bao, pad thai, nachos, focaccia, risotto,
      tadım menüsü, avokado tost`,
  },
  {
    category: 'coffee',
    markers: ['food'],
    phrases: `
      kahve, türk kahvesi, filtre kahve, latte, americano, espresso, cappuccino, kapuçino, mocha,
      flat white, çay, bitki çayı, ıhlamur, salep, sahlep, boza, sıcak çikolata, ayran, şalgam,
      limonata, kola, gazoz, soda, meyve suyu, portakal suyu, smoothie, milkshake, içecek,
      nescafe, matcha, cortado, frappe, soğuk kahve, buzlu kahve, ice tea, oralet, adaçayı,
      kış çayı, menengiç, dibek, enerji içeceği, şerbet, sıkma portakal`,
  },
  {
    category: 'coffee',
    markers: ['venue'],
    phrases: 'kafe, cafe, kahveci, çay bahçesi, çay ocağı, kıraathane, kahvehane, nargile',
  },
  {
    category: 'bar',
    markers: ['food'],
    phrases: 'bira, rakı, kokteyl, içki, shot, cin tonik, rakı balık',
  },
  { category: 'bar', markers: ['venue'], phrases: 'bar, pub, meyhane, birahane, taverna' },
  {
    category: 'food_delivery',
    markers: ['food'],
    phrases: 'paket servis, yemek siparişi, eve sipariş, dışarıdan yemek, yemek söyle-',
  },
  {
    category: 'groceries',
    phrases: `
      market alışverişi, mutfak alışverişi, pazar alışverişi, haftalık alışveriş, erzak, gıda,
      mutfak masrafı, tuvalet kağıdı, kağıt havlu, deterjan, çamaşır suyu, temizlik malzemesi,
      çöp poşeti, peçete, un, şeker, zeytinyağı, ayçiçek yağı, sıvı yağ, baharat, salça,
      bakliyat, damacana, kahvaltılık, çekirdek kahve, yumuşatıcı, bulgur, streç film, folyo,
      bulaşık deterjanı, tablet deterjan, sünger, sirke, tuz, karabiber, pul biber, konserve,
      dondurulmuş, hazır çorba, irmik, nişasta, kabartma tozu, şehriye, tarhana, turşu, margarin,
      kuru gıda, mutfak, ev alışverişi, aylık alışveriş, içme suyu, çay şeker, temizlik ürünleri`,
  },
  {
    category: 'groceries',
    markers: ['merchant', 'venue'],
    phrases: `
      market, süpermarket, bakkal, manav, kasap, fırın, pazar, semt pazarı, şarküteri,
      kuruyemişçi, aktar, tekel, sucu, şok, getir, file`,
  },
  {
    category: 'groceries',
    markers: ['food'],
    phrases: `
      ekmek, süt, yumurta, peynir, kaşar, tereyağı, yoğurt, kaymak, zeytin, bal, reçel, tahin,
      pekmez, yulaf, gevrek, pirinç, makarna, mercimek, nohut, fasulye, tavuk, et, kıyma,
      kuşbaşı, bonfile, pirzola, sucuk, pastırma, salam, sosis, balık, hamsi, levrek, çipura,
      somon, ton balığı, meyve, sebze, elma, muz, portakal, mandalina, üzüm, çilek, limon, armut,
      şeftali, karpuz, kavun, kiraz, nar, ayva, incir, avokado, domates, patates, soğan,
      sarımsak, havuç, biber, patlıcan, kabak, salatalık, ıspanak, marul, pırasa, brokoli,
      mantar, yeşillik, kuruyemiş, fındık, fıstık, ceviz, badem, çekirdek, cips, bisküvi,
      çikolata, gofret, sakız, abur cubur, maden suyu, şarap, viski, votka, yufka, lokum, lor,
      labne, tulum peyniri, beyaz peynir, kefir, krema, lavaş, bazlama, galeta, kraker, leblebi,
      hurma, kayısı, erik, vişne, dut, greyfurt, ananas, kivi, lahana, karnabahar, kereviz,
      bamya, bezelye, barbunya, enginar, turp, pancar, maydanoz, roka, dereotu, nane, semizotu,
      kuzu, dana, antrikot, hindi, palamut, lüfer, istavrit, karides, kavurma, nutella, granola,
      müsli, jelibon, pişmaniye, cezerye`,
  },
  { category: 'groceries', markers: ['generic'], phrases: 'su' },
  {
    category: 'fuel',
    phrases: `
      benzin, mazot, motorin, dizel, yakıt, akaryakıt, lpg, otogaz, depo, fulle-, depoyu doldur-,
      araç şarjı, gaz al-`,
  },
  {
    category: 'fuel',
    markers: ['generic', 'venue'],
    phrases: 'benzinlik, benzin istasyonu, petrol',
  },
  {
    category: 'public_transport',
    phrases: `
      otobüs, metro, tramvay, tren, hızlı tren, vapur, feribot, dolmuş, minibüs, deniz otobüsü,
      füniküler, teleferik, toplu taşıma, ulaşım kartı, yol parası, abonman, mavi kart,
      otobüs bileti, tren bileti, halk otobüsü, şehirlerarası, otobüs kartı, öğrenci kartı,
      kart dolum, dolum, banliyö, başkentray, ankaray, arabalı vapur, tren bilet, servis parası`,
  },
  { category: 'taxi', phrases: 'taksi, taksici' },
  { category: 'parking', phrases: 'otopark, park ücreti, park parası, vale, parkmetre' },
  {
    category: 'transport',
    phrases: `
      köprü, otoyol, otoban, geçiş ücreti, tünel, avrasya tüneli, gişe, scooter, ulaşım,
      bisiklet tamiri, bisiklet bakımı`,
  },
  { category: 'transport', markers: ['generic'], phrases: 'servis, yol, dönüş, gidiş' },
  {
    category: 'car_maintenance',
    phrases: `
      araç bakımı, araba bakımı, periyodik bakım, yağ değişimi, yağ bakımı, motor yağı, lastik,
      kış lastiği, fren, balata, fren balatası, debriyaj, şanzıman, triger, amortisör, egzoz,
      buji, silecek, akü, oto yıkama, araba yıkama, araç yıkama, arabayı yıkat-, araç muayenesi,
      araba muayenesi, egzoz muayenesi, rot balans, balans, çekici, kaporta, antifriz, cam suyu,
      tampon, sanayi, oto sanayi, oto servis, yetkili servis, oto tamir, ön cam, yedek parça,
      pasta cila, oto kuaför, jant, araba tamiri, arabanın muayenesi, arabayı muayene, rot,
      rotil, jant düzeltme, marş motoru, enjektör, hava filtresi, yağ filtresi, polen filtresi,
      fren diski, fren hidroliği, klima gazı, arıza tespit, ekspertiz, kar zinciri, göçük,
      boyasız göçük, seramik kaplama, iç dış yıkama, detaylı temizlik, conta, radyatör,
      devirdaim, şarj dinamosu, baskı balata, lastik değişimi, lastik oteli, yan ayna,
      stop lambası, cam filmi, vize muayenesi, fenni muayene, takograf, yağlama, gres, dorse,
      makas tamiri, kaplama lastik, lastik tamiri, patlak, stepne, adblue, far ampulü,
      bakıma sok-, bakıma götür-, bakıma ver-`,
  },
  {
    category: 'car_maintenance',
    markers: ['provider'],
    phrases: 'oto tamircisi, kaportacı, lastikçi, oto elektrikçi',
  },
  {
    category: 'car_maintenance',
    markers: ['generic'],
    phrases: `
      araba, araç, oto, motor, motosiklet, filtre, yağ, tamirci, yıkama, kamyon, kamyonet, tır,
      traktör, doblo, tofaş, egea, emektar, düldül`,
  },
  {
    category: 'rent',
    phrases: 'kira, ev kirası, konut kredisi, ev kredisi, depozito, yurt ücreti',
  },
  { category: 'rent', markers: ['generic', 'provider'], phrases: 'ev sahibi, emlakçı' },
  {
    category: 'housing',
    phrases: `
      aidat, apartman aidatı, site aidatı, nakliye, taşınma, ilaçlama, halı yıkama, ev temizliği,
      kömür, odun, ilaçlat-`,
  },
  {
    category: 'housing',
    markers: ['provider'],
    phrases: 'temizlikçi, gündelikçi, kapıcı, bahçıvan, nakliyeci',
  },
  {
    category: 'home_repair',
    markers: ['provider'],
    phrases: `
      tesisatçı, elektrikçi, çilingir, boyacı, marangoz, camcı, kombici, su tesisatçısı`,
  },
  { category: 'home_repair', markers: ['generic', 'provider'], phrases: 'usta' },
  {
    category: 'home_repair',
    phrases: `
      tesisat, kombi, kombi bakımı, şofben, petek, çatı, musluk, lavabo, klozet, sifon, boya,
      badana, matkap, vida, ampul, nalbur, hırdavat, tadilat, fayans, parke, kilit, klima bakımı,
      priz, sineklik, duş başlığı, termostat, silikon, alçı, derz, fırça, rulo, tornavida, çekiç,
      testere, dübel, kapı kolu, menteşe, batarya değişimi, tıkanıklık, rezervuar, korkuluk,
      oluk, pencere, pimapen, yalıtım, mantolama, petek temizliği, baca, sigorta kutusu,
      duvar kağıdı, laminat, duşakabin, panjur, su kaçağı, su arıtma, çimento, tuğla, kiremit,
      kereste, sunta, mdf, boru, vana, kablo kanalı, şalter, taşlama, matkap ucu, elektrot,
      inşaat malzemesi, kireç, sıva, hidrofor, dalgıç pompa, güneş enerjisi, su deposu`,
  },
  { category: 'home_repair', markers: ['generic'], phrases: 'tamir, tamirat, tamir et-, onarım' },
  {
    category: 'furniture',
    phrases: `
      mobilya, koltuk, kanepe, koltuk takımı, sandalye, masa, sehpa, kitaplık, raf, yatak, baza,
      dolap, gardırop, komodin, halı, kilim, perde, lamba, avize, ayna, yastık, yorgan, nevresim,
      çarşaf, havlu, buzdolabı, çamaşır makinesi, bulaşık makinesi, beyaz eşya, klima,
      çalışma masası, puf, tabure, berjer, çekyat, ranza, şifonyer, vestiyer, ayakkabılık,
      tv ünitesi, lambader, abajur, kırlent, pike, yatak örtüsü, masa örtüsü, derin dondurucu,
      davlumbaz, kurutma makinesi, ankastre, stor`,
  },
  {
    category: 'utilities',
    phrases: `
      elektrik, doğalgaz, doğal gaz, su faturası, gaz faturası, elektrik faturası, su parası,
      ısınma, tüp, yakıt parası, cereyan, sulama suyu, sulama parası, mutfak tüpü, su borcu,
      elektrik borcu, kartlı sayaç, gaz yükle-`,
  },
  {
    category: 'internet_phone',
    phrases: `
      internet, telefon faturası, cep faturası, cep telefonu faturası, hat faturası, kontör,
      tl yükle-, ek paket, internet paketi, fiber, wifi, sim kart, tel faturası`,
  },
  {
    category: 'insurance',
    markers: ['dominant'],
    phrases: `
      sigorta, kasko, trafik sigortası, sağlık sigortası, poliçe, bes, bireysel emeklilik,
      sigorta primi, kasko primi, bes ödemesi, tamamlayıcı sağlık`,
  },
  { category: 'bills', markers: ['generic'], phrases: 'fatura, kredi taksiti, kredi' },
  {
    category: 'pharmacy',
    phrases: `
      eczane, eczacı, ilaç, reçete, hap, antibiyotik, ağrı kesici, parol, aspirin, majezik,
      arveles, nurofen, şurup, pastil, vitamin, takviye, magnezyum, merhem, yara bandı,
      göz damlası, burun spreyi, ateş ölçer, grip ilacı, serum, alerji ilacı, mide ilacı,
      tansiyon ilacı, öksürük şurubu, gargara, boğaz spreyi, gripin, tylol, theraflu, calpol,
      dolorex, apranax, talcid, rennie, bepanthen, batikon, sargı bezi, dizlik, korse,
      gebelik testi, balık yağı, omega, probiyotik, demir hapı, d vitamini, b12, fitil, medikal`,
  },
  {
    category: 'doctor',
    markers: ['provider'],
    phrases: `
      doktor, hekim, dişçi, diş hekimi, diş doktoru, ortodontist, cildiye, dermatolog,
      göz doktoru, gözlükçü, psikolog, psikiyatr, psikiyatrist, terapist, fizyoterapist,
      diyetisyen, çocuk doktoru, kadın doğum, dahiliye, kardiyolog, kbb, ortopedi`,
  },
  {
    category: 'doctor',
    phrases: `
      muayene, muayene ücreti, katılım payı, acil servis, terapi, fizik tedavi, tahlil,
      kan tahlili, röntgen, mr, emar, ultrason, tomografi, dolgu, kanal tedavisi, diş taşı,
      diş çekimi, implant, diş teli, aşı, ameliyat, tedavi, check-up, iğne, mamografi,
      kolonoskopi, endoskopi, efor testi, ekg, kaplama, protez, diş beyazlatma, yirmilik diş,
      nöroloji, üroloji, kardiyoloji, göz muayenesi, diş muayenesi, pansuman, dikiş attır-,
      ambulans, muayenehane, aile hekimi, pedagog, dil terapisti, osteopat, akupunktur,
      fark ücreti`,
  },
  { category: 'doctor', markers: ['venue'], phrases: 'hastane, klinik, poliklinik, sağlık ocağı' },
  {
    category: 'health',
    phrases: `
      gözlük, lens, numaralı gözlük, sağlık, işitme cihazı, tansiyon aleti, şeker ölçüm,
      okuma gözlüğü, yakın gözlüğü, hasta bezi, tekerlekli sandalye, takma diş`,
  },
  {
    category: 'fitness',
    phrases: `
      salon üyeliği, spor üyeliği, kort, kort ücreti, saha ücreti, skipass, yarış kaydı,
      yoga matı, dambıl, raket, protein tozu, spor okulu, turnuva, havuz bileti, havuz girişi,
      bone, yüzücü gözlüğü, direnç bandı, kreatin, whey, saha`,
  },
  { category: 'fitness', markers: ['provider'], phrases: 'antrenör, özel hoca, pt' },
  {
    category: 'clothing',
    phrases: `
      kıyafet, giysi, giyim, üst baş, gömlek, tişört, bluz, kazak, hırka, sweatshirt, sweat,
      ceket, mont, kaban, palto, yağmurluk, yelek, takım elbise, elbise, etek, kot, pantolon,
      şort, tayt, eşofman, çorap, iç çamaşırı, sütyen, pijama, mayo, ayakkabı, spor ayakkabı,
      koşu ayakkabısı, bot, çizme, terlik, sandalet, atkı, şal, eşarp, eldiven, bere, şapka,
      kemer, kravat, polar, forma, krampon, mavi, içlik, termal, tulum, atlet, boğazlı,
      rüzgarlık, anorak, bornoz, sabahlık, boxer, külot, bikini, önlük, üniforma, abiye,
      damatlık, gelinlik, tunik, ferace, başörtüsü, babet, topuklu, panduf, sneaker, kar botu,
      jean, kapüşonlu, trençkot, süveter, boyunluk, şalvar, tülbent, yemeni, kasket,
      iş ayakkabısı, iş elbisesi, iş eldiveni, lastik çizme, fanila, pardösü, patik,
      eşofman altı`,
  },
  {
    category: 'electronics',
    phrases: `
      bilgisayar, dizüstü, tablet, monitör, ekran, klavye, mouse, fare, kulaklık, hoparlör,
      şarj aleti, şarj kablosu, kablo, adaptör, kılıf, telefon kılıfı, ekran koruyucu, pil,
      batarya, kamera, fotoğraf makinesi, yazıcı, kartuş, modem, televizyon, konsol, oyun kolu,
      akıllı saat, harddisk, ekran kartı, mikrofon, elektronik, flash bellek, usb-c, dönüştürücü,
      çoklayıcı, çizim tableti, hafıza kartı, mekanik klavye, akıllı priz, araç kamerası, pikap`,
  },
  {
    category: 'shopping',
    phrases: `
      çanta, sırt çantası, valiz, bavul, şemsiye, güneş gözlüğü, takı, kolye, küpe, bileklik,
      yüzük, kol saati, mum, vazo, kupa, termos, matara, blender, tost makinesi, kettle,
      su ısıtıcı, mikrodalga, süpürge, robot süpürge, kahve makinesi, çay makinesi, çaydanlık,
      tava, tencere, bıçak, tabak, ütü, ısıtıcı, vantilatör, battaniye, saksı, bitki, çerçeve,
      kırtasiye, ajanda, çadır, kask, yılbaşı ağacı, süs, saç kurutma makinesi, züccaciye,
      hortum, el feneri, uzatma kablosu, üçlü priz, saklama kabı, askı, çamaşır sepeti,
      çöp kovası, kesme tahtası, düdüklü, çatal kaşık, bardak takımı, yemek takımı, cezve,
      semaver, fritöz, mikser, rondo, dikiş makinesi, kumaş, yün, iplik, yapıştırıcı, makas,
      dosya, hesap makinesi, zarf, takvim, anahtarlık, çakmak, dürbün, tripod, çalar saat,
      baskül, düzleştirici, tıraş makinesi, tohum, toprak, gübre, orkide, yılbaşı süsü, biblo,
      sıcak su torbası, kurutmalık, paspas, vileda, tespih, seccade, çeyiz, gümüş, bijuteri,
      toka, kostümü, yılbaşı kostümü, milyoncu, bir milyoncu, japon pazarı, sosyete pazarı,
      bit pazarı, tuhafiye, manifatura, örgü ipi, orlon, baston, büyüteç, fide, fidan,
      ilaçlama pompası, budama makası, el arabası, olta, misina, soba, soba borusu,
      mangal kömürü, leğen, kova, mandal, kavanoz, sofra bezi, nazar boncuğu, radyo, monstera,
      deve tabanı, kaktüs, sukulent, bonsai, teraryum, tütsü, difüzör, dolma kalem, kafa lambası,
      poster`,
  },
  {
    category: 'shopping',
    markers: ['generic'],
    phrases: 'alışveriş, avm, mağaza, çarşı, dükkan, outlet, malzeme, eşya',
  },
  {
    category: 'entertainment',
    markers: ['pastime'],
    phrases: `
      film, konser, gösteri, müzikal, opera, bale, stand-up, festival, sergi, bowling, karaoke,
      kaçış oyunu, paintball, go-kart, bilardo, dart, oyun, kutu oyunu, yapboz, puzzle, sirk,
      maç, derbi, okey, tavla, canlı müzik`,
  },
  {
    category: 'entertainment',
    markers: ['pastime', 'venue'],
    phrases: `
      sinema, tiyatro, müze, galeri, hayvanat bahçesi, akvaryum, lunapark, aquapark, gece kulübü,
      stadyum, internet kafe, playstation kafe`,
  },
  {
    category: 'entertainment',
    phrases: `
      plak, albüm, piyango, milli piyango, piyango bileti, loto, iddaa, kazı kazan, çizgi roman,
      dergi, eğlence, kombine, maç bileti, vizyon, gala, tombala, bahis, sayısal, jeton,
      vestiyer ücreti, dönme dolap, panayır, fuar, trambolin, oyun salonu, ören yeri, saray,
      sesli rehber, resital, kabare, skin, oyun içi, gazete, mizah dergisi, fasıl, vp, uc, epin,
      e-pin`,
  },
  { category: 'entertainment', markers: ['generic'], phrases: 'bilet, giriş, giriş ücreti' },
  {
    category: 'subscriptions',
    phrases: `
      bulut depolama, depolama, yazılım, alan adı, domain, hosting, antivirüs, gain,
      dijital platform, sunucu, lisans, yedekleme, s sport, d-smart, tv+, gazete aboneliği,
      amazon üyeliği, hepsiburada premium`,
  },
  {
    category: 'subscriptions',
    markers: ['generic'],
    phrases: 'abonelik, üyelik, uygulama, premium',
  },
  { category: 'flights', phrases: 'uçak, uçak bileti, uçuş, bagaj, ek bagaj' },
  {
    category: 'lodging',
    markers: ['venue'],
    phrases: 'otel, pansiyon, hostel, apart, bungalov, tatil köyü, kamp alanı, butik otel',
  },
  { category: 'lodging', phrases: 'konaklama, booking' },
  {
    category: 'travel',
    phrases: `
      araç kiralama, kiralık araba, kiralık araç, araba kirala-, araç kirala-, vize, pasaport,
      hediyelik eşya, tekne turu, balon turu, seyahat sigortası, rehber, tur ücreti, karavan,
      kaplıca, termal otel, devremülk, gemi turu, mavi tur, magnet, umre, hac, kültür turu,
      günübirlik tur, yayla turu, tur kaporası, yurt dışı harcı`,
  },
  { category: 'travel', markers: ['generic'], phrases: 'tatil, seyahat, gezi, tur' },
  {
    category: 'education',
    phrases: `
      kitap, roman, ders kitabı, test kitabı, kitapçı, sahaf, kurs, eğitim, atölye, seminer,
      sertifika, sınav ücreti, özel ders, dershane, okul taksiti, okul ücreti, üniversite harcı,
      dönem harcı, ehliyet kursu, sürücü kursu, direksiyon dersi, ingilizce kursu,
      ingilizce dersi, gitar dersi, piyano dersi, sözlük, deneme sınavı, soru bankası,
      kaynak kitap, ders notu, yks, kpss, ales, yds, lgs, açıköğretim, yüksek lisans, dil kursu,
      online kurs, müzik kursu, resim kursu, kolej, eğitim seti, kayıt ücreti, ansiklopedi,
      öykü kitabı, şiir kitabı, defter, kalem, boya kalemi, kalemtıraş, silgi, cetvel,
      resim defteri, kırtasiye malzemesi`,
  },
  { category: 'education', markers: ['generic'], phrases: 'ders, okul, üniversite, sınav, hoca' },
  {
    category: 'personal_care',
    phrases: `
      saç, saç kesimi, saç tıraşı, tıraş, traş, sakal, saç boyası, fön, röfle, manikür, pedikür,
      tırnak, kalıcı oje, oje, ağda, epilasyon, lazer, kaş, kirpik, cilt bakımı, masaj, makyaj,
      kozmetik, rimel, maskara, ruj, fondöten, krem, nemlendirici, güneş kremi, şampuan,
      duş jeli, sabun, deodorant, diş macunu, diş fırçası, jilet, parfüm, kolonya, ped, dövme,
      kişisel bakım, kese, dip boya, ombre, balyaj, keratin, perma, saç bakımı, protez tırnak,
      ipek kirpik, kaş alımı, peeling, yüz maskesi, saç kremi, jöle, wax, tıraş köpüğü, losyon,
      ağız suyu, diş ipi, pamuk, tonik, dudak kremi, el kremi, allık, far paleti, kapatıcı,
      eyeliner, tarak, hijyenik ped, makyaj malzemesi, bakım ürünü`,
  },
  { category: 'personal_care', markers: ['provider'], phrases: 'berber, kuaför, güzellik uzmanı' },
  {
    category: 'personal_care',
    markers: ['venue'],
    phrases: 'güzellik salonu, güzellik merkezi, spa, hamam, sauna',
  },
  {
    category: 'gifts',
    markers: ['dominant'],
    phrases: `
      hediye, hediyelik, bağış, bağışla-, sadaka, zekat, fitre, yardım kampanyası, vakıf,
      çeyrek altın, çeyrek, gram altın tak-, düğün takısı, çekiliş hediyesi, kızılay bağışı,
      kurban bağışı, mevlit, askıda, yardım kolisi, barınak, mama bağışı, fidan bağışı,
      hediye çeki, hediye kartı, düğün hediyesi, ev hediyesi, öğretmenler günü, camiye,
      düğünde tak-, mevlüt, kurban hissesi, adak, hayrına, cami yardımı, bayramlık, diş kirası,
      asker harçlığı, çeyrek tak-`,
  },
  {
    category: 'gifts',
    phrases: `
      çiçek, buket, çiçekçi, dernek, çikolata kutusu, hediyelik lokum, aranjman, kermes`,
  },
  {
    category: 'gifts',
    markers: ['generic'],
    phrases: `
      doğum günü, doğumgünü, yılbaşı, düğün, nişan, sünnet, yıldönümü, bayram, anneler günü,
      babalar günü, çekiliş, yılbaşı çekilişi`,
  },
  {
    category: 'children',
    phrases: `
      kreş, anaokulu, ana okulu, yuva, bebek bezi, çocuk bezi, bez, ıslak mendil, bebek maması,
      bebek arabası, puset, oto koltuğu, oyuncak, okul servisi, servis ücreti, okul gezisi,
      okul malzemesi, okul çantası, okul forması, beslenme, biberon, emzik, nafaka,
      boyama kitabı, etüt, oyun parkı, mama sandalyesi, bebek telsizi, ana kucağı, beşik, zıbın,
      devam sütü, pişik kremi, oyun hamuru, pastel boya, kalem kutusu, okul kıyafeti,
      sınıf aidatı, okul aidatı, okul aile birliği, yaz okulu, kantin parası, okul harçlığı,
      çocuk kitabı, çocuk ayakkabısı, peluş, oyun grubu, prima, sleepy`,
  },
  { category: 'children', markers: ['provider'], phrases: 'bakıcı, dadı' },
  { category: 'children', markers: ['generic'], phrases: 'çocuk, bebek, oğlan' },
  {
    category: 'pets',
    markers: ['dominant'],
    phrases: `
      kedi maması, köpek maması, kedi kumu, kuru mama, yaş mama, tasma, pet shop, petshop,
      pet kuaför, kuş yemi, balık yemi, iç parazit, dış parazit, tırmalama tahtası, kediye,
      kedime, köpeğe, köpeğime, kedinin, kedimin, köpeğin, köpeğimin, kedilere, ödül maması,
      kemik, mama kabı, kedi evi, taşıma çantası, kum kabı, pire damlası, parazit aşısı,
      kuduz aşısı, karma aşı, kısırlaştırma, çip, köpek eğitimi, pet otel, akvaryum filtresi,
      kafes, yem, malt macunu, saman, küspe, kepek, tavuk yemi, hayvan yemi, baytar, köpek oteli,
      kedi oteli, köpek pansiyonu, kedi pansiyonu`,
  },
  { category: 'pets', markers: ['dominant', 'provider'], phrases: 'veteriner, vet' },
  { category: 'pets', phrases: 'mama, kum' },
  {
    category: 'pets',
    markers: ['generic'],
    phrases: `
      kedi, köpek, kuş, muhabbet kuşu, tavşan, inek, koyun, keçi, tavuklar, horoz, güvercin,
      kanarya, papağan, hamster, kaplumbağa, buzağı`,
  },
  {
    category: 'tax_payment',
    markers: ['dominant'],
    phrases: `
      vergi, emlak vergisi, gelir vergisi, mtv, motorlu taşıtlar vergisi, kdv, ötv,
      damga vergisi, stopaj, gümrük, yurt dışı çıkış harcı, harç pulu, sgk primi, çöp vergisi,
      bağkur primi, bağ-kur primi, geçici vergi, muhtasar, vergi borcu, bandrol, taşıt vergisi`,
  },
  {
    category: 'fees',
    markers: ['dominant'],
    phrases: `
      ceza, trafik cezası, park cezası, hız cezası, radar, gecikme faizi, gecikme bedeli,
      gecikme zammı, eft ücreti, havale ücreti, işlem ücreti, hesap işletim ücreti, kart aidatı,
      kart ücreti, kredi kartı aidatı, komisyon, banka masrafı, dosya masrafı, noter, harç,
      iptal ücreti, kart faizi, eft masrafı, ekstre faizi, hesap ücreti, işletim ücreti,
      nakit avans ücreti, çekim ücreti, kur farkı, cayma bedeli, açma kapama, yediemin,
      otopark cezası, hgs cezası, kaçak geçiş, tapu harcı, pasaport harcı, ehliyet harcı,
      vekalet, icra, bsmv, kantar cezası, emniyet kemeri cezası, kırmızı ışık cezası,
      pos komisyonu, oda aidatı, ruhsat harcı, havale masrafı, işlem masrafı, hesap masrafı,
      kart masrafı, swift, swift masrafı, apostil, konsolosluk, yeminli tercüme, ikamet izni,
      platform komisyonu, kiralık kasa, ehliyet yenileme, kimlik yenileme`,
  },
  { category: 'fees', markers: ['generic'], phrases: 'ücret, bedel' },
  {
    category: 'other_expense',
    phrases: `
      kuru temizleme, çamaşırhane, kargo, kargo ücreti, posta, sigara, tütün, fotokopi, anahtar,
      vesikalık, lostra, ıvır zıvır, paça, kartvizit, broşür, reklam, ortak ofis, ciltleme,
      biyometrik, saat pili, ayakkabı boyası, cenaze, sendika aidatı, puro, elektronik sigara,
      çıktı al-, çıktı parası, kabir bakımı, mezar bakımı, saat tamiri, saatçi`,
  },
  {
    category: 'other_expense',
    markers: ['provider'],
    phrases: 'terzi, ayakkabı tamircisi, avukat, muhasebeci, mali müşavir',
  },
  { category: 'rent', markers: ['generic'], phrases: 'kapora' },
  { category: 'internet_phone', markers: ['device'], phrases: 'telefon, cep telefonu' },
  { category: 'home_repair', markers: ['merchant'], phrases: 'armuttan, armut.com' },
  { category: 'public_transport', markers: ['generic'], phrases: 'bin-' },
];
