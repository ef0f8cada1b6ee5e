import type { WordGroup } from '../../lexicon/vocabulary.js';

export const TURKISH_MONEY: WordGroup[] = [
  { currency: 'TRY', phrases: 'kağıt, kaat, papel, gayme, lr, tele, ytl' },
  { currency: 'USD', phrases: 'dolar, amerikan doları' },
  { currency: 'EUR', phrases: 'avro, yuro' },
  { currency: 'GBP', phrases: 'sterlin, paund' },
  { currency: 'CHF', phrases: 'frank, isviçre frangı' },
  { currency: 'CAD', phrases: 'kanada doları' },
  { currency: 'RUB', phrases: 'ruble' },
  { currency: 'AED', phrases: 'dirhem' },
  { currency: 'SAR', phrases: 'riyal' },
  { markers: ['subunit'], phrases: 'kuruş, krş' },
  {
    markers: ['spend'],
    phrases: `
      öde-, harca-, satın al-, bayıl-, sipariş et-, sipariş ver-, söyle-, kirala-, yenile-,
      yükle-, doldur-, abone ol-, masraf yap-, masraf et-, göm-, ısmarla-, ateşle-, sökül-,
      yaptır-, taktır-, değiştir-, yıkat-, kestir-, boyat-, ayırt-, rezervasyon yap-, ödeme yap-,
      ödeme, harcama, masraf, sipariş, para ver-, kapat-, uzat-, yazıl-, hallet-, yatır-,
      toka et-, kaptır-, tosla-, gözden çıkar-, cepten çık-, cebimden çık-, cepten git-,
      para git-, masraf çık-, masraf ol-, kıy-, paraya kıy-, tazele-, yazdır-, diktir-, çektir-,
      döşet-, sildir-, baktır-`,
  },
  { markers: ['obtain'], phrases: 'al-, bırak-, kap-, getirt-' },
  { markers: ['cost'], phrases: 'tut-, mal ol-, patla-, tutar, fiyat, uç-, çık-' },
  { markers: ['charge'], phrases: 'kes-, tahsil et-, çekil-, otomatik ödeme, kesinti' },
  {
    markers: ['give'],
    phrases: `
      ver-, gönder-, yolla-, at-, havale et-, havale yap-, eft yap-, sıkıştır-, borç ver-,
      havale, eft, papara, fast`,
  },
  {
    markers: ['receive'],
    phrases: `
      kazan-, tahsilat, hesaba geç-, hesabıma geç-, hesaba yat-, hesabıma yat-, elime geç-,
      ödeme al-, ödeme gel-, para gel-, ödemesi gel-, parası gel-, ödemesini al-, parasını al-,
      kazanç, kâr et-, yat-, cebe gir-, kasaya gir-, hasılat, ciro, siftah`,
  },
  { markers: ['arrive'], phrases: 'gel-, bul-' },
  {
    category: 'other_income',
    markers: ['dominant', 'sell'],
    phrases: 'sat-, satış, elden çıkar-, okut-, devret-, elden çıkart-',
  },
  { markers: ['withdraw'], phrases: 'çek-, atm, bankamatik, para çek-' },
  { markers: ['deposit'], phrases: 'yatır-' },
  {
    markers: ['transfer'],
    phrases: `
      aktar-, transfer et-, transfer yap-, transfer, virman, geçir-, kenara koy-, kenara at-`,
  },
  {
    accountKind: 'bank',
    markers: ['savings'],
    phrases: 'birikim, birikim hesabı, vadeli, vadeli hesap, tasarruf hesabı',
  },
  {
    accountKind: 'bank',
    phrases: 'banka, banka hesabı, vadesiz, vadesiz hesap, hesaptan, hesabımdan',
  },
  {
    accountKind: 'card',
    phrases: 'kart, kredi kartı, banka kartı, kart borcu, kredi kartı borcu, ekstre',
  },
  { accountKind: 'cash', phrases: 'nakit, cüzdan, elden, peşin' },
  {
    markers: ['total'],
    phrases: `
      toplam, toplamda, hepsi, tamamı, hepsine, bahşiş dahil, her şey dahil, ikisi, ikisine,
      topu topu, ikimiz, ikimize, ikimizin, üçümüz, dördümüz, hepimiz, masanın hesabı,
      gidiş dönüş`,
  },
  {
    markers: ['each'],
    phrases: `
      kişi başı, adam başı, tanesi, kelle başı, geceliği, kişi başına, her biri, günlüğü, aylığı,
      seansı, çuvalı, kasası, tenekesi, metresi, adedi, çifti, porsiyonu, şişesi, tane başı,
      ders başı, gecesi, saat başı`,
  },
  {
    markers: ['share'],
    phrases: `
      payım, payıma, benim payım, bana düşen, hissem, kendi payım, benimki, bana düş-,
      payıma düş-, düştü`,
  },
  {
    markers: ['split'],
    phrases: 'bölüş-, paylaş-, böl-, yarı yarıya, alman usulü, kırış-, yarısını ben, yarısı benden',
  },
  { markers: ['tip'], phrases: 'bahşiş, garson, garsona bırak-, komi' },
  { markers: ['former_price'], phrases: 'yerine, normalde, etiket fiyatı, eski fiyatı, değerinde' },
  { markers: ['discount'], phrases: 'indirim, kupon, tasarruf, daha ucuz, puan' },
  {
    markers: ['balance'],
    phrases: 'bakiye, kalan, bütçe, limit, borcum, param kal-, lira kal-, liram kal-',
  },
  {
    markers: ['price_mention'],
    phrases: `
      istedi, istiyor, istiyorlar, istediler, istemiş, fiyat ver-, fiyat çek-, teklif, olmuş,
      zam, zamlan-, çok pahalı, pahalı, dedi, dediler, diyor, diyorlar, satılıyor, vitrin,
      fiyatları, fiyatlar, fiyatı, baktım, denedim, beğendim, çıkmış, yüksel-, fırla-, liraymış,
      tl'ymiş, tlymiş, ediyor, tutuyor, tutar dedi, istemesin mi, diyorlarmış, istiyormuş,
      istiyorlarmış, fiyat biç-, değer biç-, ediyormuş, satıyorlar, satıyor, satılık, etiketi,
      uçmuş, fırlamış, yükselmiş, dayanmış, bulmuş, piyasası, fatura kestim, fatura kes-,
      veresiye, san-, zannet-, şu an, şu anda, şuan, şimdilik, etikette, yazıyordu, bekliyordum,
      istiyolar, istiyo, diyolar, diyo, istemişler, demişler`,
  },
  {
    markers: ['abandoned'],
    phrases: `
      vazgeç-, bedava, ücretsiz, beleş, karar vermedim, geri koy-, geri bırak-, cay-, kalsın,
      kendimi tut-, para almadı, para almadılar, garantiden, sigorta karşıla-, pas geç-, ikram,
      ertele-, kalmamış, stokta yok, almadan çıktım, almadan döndüm, iptal ettim, iptal oldu,
      elim gitmedi, kıyamadım, düşüneceğim, düşünücem, sonraya kaldı, başka zaman,
      almaktan vazgeçtim, yerine koydum, ücret almadı, çekilmedi, para vermedim, daha neler,
      kalsın dedim, almam, vermem, hayatta almam, olmaz dedim, elimi sürmedim, bakıp çıktım,
      yanından geçtim, işime gelmedi, kafama yatmadı, diren-, indirim bekliyorum,
      düşmesini bekliyorum, bekliyorum, kart geçmedi, kart reddedildi, reddedil-, limit yetmedi,
      sepette kaldı, kendimi frenle-, tükenmişti`,
  },
  {
    markers: ['other_paid'],
    phrases: `
      ısmarladı, ısmarladılar, ısmarlamış, o ödedi, onlar ödedi, o verdi, ondandı, şirket ödedi,
      şirket karşıladı, şirketten, karşıladı, ödetmedi, hesabı o, hesap ondan, bana aldı,
      hediye etti, hediye aldı, hediye almış, ödememe izin vermedi, bana ödetmedi,
      şirket karşılıyor, şirket ödüyor, patron ödedi, ondan oldu, hesabı ödedi, hesabı çekti,
      hesabı kapattı, hediye geldi, sigorta ödedi, sigorta karşıladı, sgk karşıladı,
      devlet karşıladı, devlet ödedi, firma ödedi, firma karşıladı, onun kartından,
      onun kartıyla, kendi kartıyla ödedi, ona yazıldı, şirket kartıyla, masraf yazdı,
      bana ödettirmedi`,
  },
  {
    markers: ['self_paid'],
    phrases: 'bendendi, hesap benden, ben ısmarladım, ben ödedim, hesabı ben, kasada',
  },
  {
    markers: ['limit'],
    phrases: `
      en fazla, en çok, maksimum, geçme-, aşma-, fazla harcama-, geçmemek, aşmamak, altında kal-`,
  },
  { markers: ['save'], phrases: 'biriktir-, tasarruf et-' },
  {
    markers: ['membership'],
    phrases: 'üyelik, abonelik, aylık, yıllık, kayıt, paketi, kaydı, katılım ücreti',
  },
  {
    category: 'salary',
    phrases: `
      maaş, ikramiye, prim, mesai ücreti, mesai parası, avans, emekli maaşı, yevmiye, haftalığım,
      aylığım, promosyon, tazminat, maaş farkı, emekli aylığı, bayram ikramiyesi,
      yemek kartı yüklemesi, ek ders ücreti, nöbet parası, bahşişler, yevmiyem, gündeliğim,
      mesailer, maaşlar, döner sermaye, ek ödeme, ek ders, haftalığı, haftalığımı, yevmiyeyi,
      yevmiyemi, staj parası, staj maaşı, part time`,
  },
  {
    category: 'freelance',
    phrases: `
      freelance, danışmanlık, ek iş, serbest iş, telif, çeviri işi, tasarım işi, hakediş,
      bionluk, logo işi, proje ödemesi, fatura tahsilatı, serbest meslek, ders verdim,
      reklam geliri, sponsorluk, kuryelik, özel dersten, yayın geliri, bağış geldi`,
  },
  {
    category: 'freelance',
    markers: ['generic'],
    phrases: `
      proje, işinden, çeviri, tasarım, işi, dikiş parası, el işi, nakliye işi, ön ödeme`,
  },
  {
    category: 'refund',
    markers: ['dominant'],
    phrases: `
      iade, geri ödeme, para iadesi, vergi iadesi, geri yat-, geri ödedi, geri verdi,
      geri gönderdi, borcunu öde-, borcunu ver-, borcunu gönder-, iade et-, paramı geri,
      depozito iadesi, depozitoyu geri, geri yatır-, geri öde-, geri gönder-, fazla alınan,
      fazla kesilen`,
  },
  {
    category: 'investment',
    phrases: `
      faiz, temettü, mevduat faizi, kâr payı, getiri, nema, fon getirisi, kupon ödemesi, tahvil,
      bono, eurobond, kâr, kar, kâr payım`,
  },
  { category: 'investment', markers: ['generic'], phrases: 'hisse, borsa, fon, kripto, mevduat' },
  { category: 'gift_income', phrases: 'harçlık, bayram harçlığı, miras' },
  {
    category: 'other_income',
    phrases: `
      gelir, burs, kira geliri, kiracı, işsizlik maaşı, ödül, kyk bursu, kyk kredisi,
      öğrenim kredisi, çocuk parası, sosyal yardım, kira geldi, kira yattı, ikramiye çıktı,
      amorti, çocuk yardımı, doğum yardımı, evde bakım parası, yaşlılık aylığı, dul maaşı,
      destekleme, mazot desteği, tarım desteği, teşvik, hurda, kira yardımı, eğitim yardımı,
      yakacak yardımı`,
  },
  { markers: ['repayment'], phrases: 'kart borcu, kredi kartı borcu, ekstre' },
  { markers: ['each', 'unit_rate'], phrases: 'kilosu, litresi, saati, saatliği' },
  { markers: ['buy'], phrases: 'al-, satın al-, sipariş et-, sipariş ver-' },
  { category: 'investment', markers: ['sell'], phrases: 'bozdur-' },
  { markers: ['earn'], phrases: 'kazan-, çıkar-, topla-' },
  { phrases: 'yarım kilosu' },
  { category: 'freelance', markers: ['generic', 'payer'], phrases: 'müşteri' },
  {
    category: 'other_income',
    markers: ['dominant'],
    phrases: 'davet bonusu, hoş geldin bonusu, referans bonusu, reklam geliri, kazancı',
  },
  { markers: ['comitative', 'discount'], phrases: 'indirimle' },
  { markers: ['discount', 'voucher'], phrases: 'kupon, indirim kodu, eksi' },
  {
    category: 'restaurant',
    markers: ['generic'],
    phrases: 'hesabı ödedi, hesabı çekti, hesabı kapattı, hesabı o, hesabı ben',
  },
];
