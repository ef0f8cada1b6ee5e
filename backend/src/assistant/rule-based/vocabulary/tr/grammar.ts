import type { WordGroup } from '../../lexicon/vocabulary.js';

export const TURKISH_GRAMMAR: WordGroup[] = [
  { markers: ['determiner'], phrases: 'bu, şu, birkaç, biraz, bazı, bir sürü, benim, bizim' },
  { number: 1, markers: ['determiner', 'indefinite'], phrases: 'bir, bi, one' },
  { markers: ['and'], phrases: 've' },
  {
    markers: ['sequence'],
    phrases: `
      sonra, daha sonra, ardından, sonrasında, ondan sonra, sonra da, bir de, bi de, bide,
      ayrıca, çünkü, o yüzden, bu yüzden, üstüne, akabinde, peşine, arkasından`,
  },
  {
    markers: ['contrast'],
    phrases: 'ama, fakat, ancak, lakin, yine de, oysa, dışında, hariç, haricinde',
  },
  { markers: ['with'], phrases: 'ile, ilen' },
  { markers: ['for'], phrases: 'için' },
  {
    markers: ['circumstance'],
    phrases: `
      öncesi, sonrası, çıkışı, çıkışında, dönüşü, yanında, önünde, yerine, giderken, dönerken`,
  },
  { markers: ['self'], phrases: 'ben, biz, kendim' },
  { markers: ['self_object'], phrases: 'bana, bize, hesabıma, hesaba, kartıma, elime, cebime' },
  { markers: ['other_subject'], phrases: 'o, onlar, kendisi' },
  { markers: ['negation'], phrases: 'değil, değildi, değilim, yok, yoktu, iptal' },
  {
    markers: ['plan'],
    phrases: `
      lazım, gerek, gerekiyor, gerekli, gerekecek, keşke, belki, eğer, inşallah, umarım,
      düşünüyorum, düşünüyoruz, planlıyorum, planlıyoruz, planım, plan, niyetim, niyetliyim,
      az kalsın, az daha, neredeyse, hatırlat, unutma, unutmayayım, yakında, bir gün, bekliyorum,
      biriktiriyorum, borcum var, borçluyum, son ödeme, son günü, istiyordum, istedim, hayalim,
      rüyamda, gözüm, sepette, sepete, söz verdi, acaba, almayı, gitmeyi, niyetindeyim,
      planladım, planlamıştım, düşündüm, düşünüyordum, olursa, olsaydı, listemde, listede,
      borcu var, alacağım var, alacaklıyım, ödenecek, yatacak, gelecekmiş, vadesi, ilk fırsatta,
      hayal, nasipse, kısmetse, kısmet olursa, allah izin verirse, niyet ettim, niyetlendim,
      aklımda, aklım kaldı, göz koydum, gözüme kestirdim, heves ettim, canım çekti, ramak kaldı,
      alsam mı, mı alsam, gerekiyormuş, lazımmış, gerekecekmiş, şart`,
  },
  {
    markers: ['intention', 'plan'],
    phrases: 'istiyorum, istiyoruz, isterim, hedefim, hedef, hedefliyorum, amacım, hedefimiz',
  },
  {
    markers: ['habit'],
    phrases: `
      genelde, genellikle, hep, her zaman, sık sık, bazen, düzenli, düzenli olarak,
      hafta sonları, sabahları, akşamları`,
  },
  { markers: ['habit', 'per'], phrases: 'her' },
  {
    markers: ['approximation'],
    phrases: `
      yaklaşık, tam, sadece, yalnızca, aşağı yukarı, falan, filan, civarı, civarında, kadar,
      tamı tamına, ortalama, anca`,
  },
  { markers: ['since'], phrases: 'beri, beridir' },
  { markers: ['ago'], phrases: 'önce, evvel, önceki' },
  { markers: ['last'], phrases: 'geçen, geçtiğimiz, geçenki' },
  { markers: ['next'], phrases: 'gelecek, önümüzdeki, haftaki' },
  {
    markers: ['reference'],
    phrases: `
      bunu, onu, şunu, sonuncuyu, son kaydı, kaydı, son harcamayı, son girdiğimi, az öncekini`,
  },
  {
    markers: ['greeting'],
    phrases: `
      selam, merhaba, slm, mrb, meraba, selamlar, merhabalar, günaydın, iyi akşamlar,
      iyi geceler, iyi günler, naber, nbr, ne haber, nasılsın, napıyorsun, selamün aleyküm,
      görüşürüz, yarın görüşürüz, hoşça kal, bay bay, orada mısın, kolay gelsin, deneme`,
  },
  {
    markers: ['thanks'],
    phrases: `
      teşekkürler, teşekkür ederim, tşk, tşkler, sağ ol, sağol, sağolasın, sağ olasın, eyvallah,
      eyv, mersi, çok sağ ol, bu kadar, o kadar, hepsi bu, bugünlük bu kadar, şimdilik bu kadar,
      eline sağlık, başka bir şey yok, harikasın, süpersin`,
  },
  {
    markers: ['help'],
    phrases: `
      yardım, yardım et, neler yapabilirsin, ne yapabilirsin, nasıl çalışıyor, nasıl kullanılır,
      sen kimsin`,
  },
  {
    markers: ['correction'],
    phrases: `
      aslında, pardon, yanlış, yanlış yazdım, yanlış yazmışım, yanlış oldu, düzelt, düzeltme,
      değiştir, olacaktı, olmalı, demek istedim, özür dilerim, hayır, yok yok, dur`,
  },
  {
    markers: ['deletion'],
    phrases: `
      sil, siler misin, silsene, silelim, geri al, iptal et, kaldır, boş ver, boşver, unut,
      kaydetme`,
  },
  {
    markers: ['filler'],
    phrases: `
      şey, ya, yani, işte, ee, eee, hmm, tamam, tamamdır, peki, evet, neyse, valla, vallahi,
      resmen, açıkçası, of, off, oh, be, lan, hadi, lütfen, nihayet, sonunda, bu arada,
      günün özeti, özet, gün özeti, gün sonu, bugünün özeti, not, ekle, yaz, kaydet,
      yazmayı unutmuşum, yazmayı unuttum, eklemeyi unuttum, eklemeyi unutmuşum, girmeyi unuttum,
      girmeyi unutmuşum, söylemeyi unuttum, kaydetmeyi unuttum, unutmuşum, unutmadan, yazmamışım,
      dayanamadım, dayanamayıp, her zamanki gibi, maalesef, çok şükür, şükür, galiba, sanırım,
      genel olarak, bugünlük, inanamıyorum, yahu, yav, aga, vay be, eh, ayol, hayırlısı,
      elhamdülillah, maşallah, allaha şükür, hamdolsun, ne gündü, aman, ah, vah, üf, öf, puf,
      hele, gari, gali, işte böyle, ha bu arada`,
  },
  {
    phrases: `
      ki, mi, mu, gibi, diye, derken, göre, çok, az, daha, en, pek, hiç, epey, baya, bayağı,
      aşırı, acayip, gayet, oldukça, fazla, hemen, yine, gene, tekrar, artık, henüz, şimdi,
      zaten, bile, ise, hem, ne, nasıl, var, vardı, yeni, eski, küçük, büyük, uzun, kısa, erken,
      geç, beraber, birlikte, tek başıma, kendime, ona, onun, onda, ondan, onunla, biri, birine,
      birini, birden, bire, birer, herkes, her şey, bir şey, bir şeyler, bişey, bütün, tüm,
      bütün gün, tüm gün, gün boyu, boyunca, evde, eve, evden, dönüşte, yolda, dışarıda,
      internetten, online, sen, sana, beni, bende, benden, burada, orada, olarak, olan, arada,
      ara, son, ilk, başka, karşı, doğru, günü, an, ad, at, it, hat, mal, not ettim, pas,
      sana da, kara, bi tık, bayaa, çook, şimdiden, hepten, iyice, epeyce, azıcık, birazcık,
      accık, gine, habire, de, da, yüzünden, yüzüne, yüzde yüz, altında, altına, altından,
      aferin, binde, binası, üstünde, öne, kiralık, saatimi, saatim, kendi, kendisine, kendimi,
      efendi, ciddi, maddi, haydi, vadi, resmi`,
  },
  { markers: ['or'], phrases: 'veya, ya da' },
  {
    markers: ['reminiscence'],
    phrases: `
      zamanımızda, bizim zamanımızda, benim zamanımda, eskiden, gençliğimde, gençken, çocukken,
      çocukluğumda, o zamanlar, bir zamanlar, vaktiyle, hatırlıyorum, hatırlarım, yıllar önce,
      sene önce, yıl önce, rüyamda, haberlerde, gazetede, duydum ki, diyelim ki, farz et`,
  },
  { markers: ['adjective'], phrases: 'yeni, küçük, büyük, ayrı, farklı' },
];
