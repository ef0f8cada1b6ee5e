import type { SensitiveTerms } from './sensitive-terms.js';

export const TURKISH_SENSITIVE_TERMS: SensitiveTerms = {
  health: `
    hasta, hasta(yim|yiz|si|dir|ydi|lik|lig|lan|lar)*, rahatsizli[kg]*, bozuklu[kg]*, sendrom*, kronik*, teshis*, tani(si|m|sini)? (kon|koy|al|var)*,
    tedavi*, saglik (sorun|problem)*, ruh sagli*, enfeksiyon*, iltihab*, iltihap*, yetmezli[kg]*, eksikli[kg]*, ameliyat*,
    hastanede yat*, yogun bakim*, nakil (ol|bekl)*, nakli*, tahlil*, biyopsi*, emar*, kanser*, tumor*, losemi*, lenfoma*, kemoterapi*,
    kemo, radyoterapi*, onkolo*, kist*, miyom*, nodul*, diyabet*, (kan|gizli|yuksek|aclik) seker*, seker(im|imi|ini|imin) (var|olc|dus|yuks|kontrol|cik|denge)*,
    sekeri (var|yuksek|cikti), seker (olc|igne)*, *tansiyon*, kolesterol*, *tiroi[dt]*, guatr*, ha[s]h?imoto*, astim*, koah*, bronsit*, zaturre*,
    verem, tuberkuloz*, apne*, kalp (kriz|pil|ritim|ritm|sorun|kapak|kapag|damar|carpinti)*, ritim bozuk*, aritmi*, stent*, anjiyo*, baypas*,
    kardiyolo*, felc*, inme (gecir)*, sara (nobet|kriz)*, sarasi*, nobet (gecir)*, migren*, vertigo*, demans*, bunama*, colya[kg]*,
    *alerji*, intolerans*, reflu*, ulser*, gastrit*, kolit*, fiti[kg]*, gut, gutu*, bobre[kg]*, karaciger*, akciger*, siroz*, hepatit*,
    safra kese*, bagirsa[kg]*, diyaliz*, polikistik*, endometrio*, menopoz*, regl*, adet (sanci|duzensiz|donem)*, hemoroi[dt]*, basur*,
    romatizma*, artrit*, kireclenme*, kemik erime*, skolyoz*, siyatik*, menisku*, fibromiyalji*, ankilozan*, behcet (hasta)*, fmf,
    akdeniz (ates|anemi)*, agri(m|si|larim|lari)*, sakatl*, egzama*, sedef(im|i)? (var|hasta)*, glokom*, katarakt*, kansizli[kg]*,
    talasemi*, hemofili*, obez*, uykusuzlu[kg]*, depresyon*, depresif*, anksiyete*, kaygi(m|mi|larim)*, panik ata[kg]*, sizofren*,
    psikoz*, okb*, obsesif*, travma*, tukenmisli[kg]*, anoreksi*, intihar*, fobi*, psikiyatr*, psikolo(g|ga|gum|guma|gumla|gla|gu|guna|jik),
    *terapi*, norolo*, endokrin*, jinekolo*, kadin dogum*, (doktor|kontrol) randevu*, korona*`,
  medication: `
    ilac*, hap, hap(i|im|imi|ini|lar|lari|larim|larimi|larini), recete*, igne(mi|m|sini|si|lerimi)?( (ol|yap|vur))*, doz, doz(u|um|unu)*,
    antidepresan*, antibiyotik*, agri kesici*, sakinlestirici*, kan sulandirici*, kortizon*, fisfis*, lustral*, cipralex*, selectra*, paxera*,
    efexor*, euthyrox*, levotiron*, glifor*, coraspin*, beloc*, parol, majezik*, arveles*, lityum*, ostrojen*, nexium*,
    (?!(ayran|benzin|telefon|limon|bidon|somon|vitamin|protein|kreatin|futbol|zeytin|domates|zaman|roman|icin|satin|normal|mangal|ogleyin|sabahleyin|yazin|kisin|saat|spor|traktor|motor|instagram|netflix|[a-z]*[dt]an)(?![a-z]))[a-z]*[a-z][a-z][a-z](ol|in|il|ex|eks|an|on|id|ox|oks|ix|ax|al|at|or)('?[iu]m[iu])? (kullan|aliyo|alir|iciyo|icer|yut)*, coumadin*, (goz|kulak) damla*, merhem*`,
  pregnancy: `
    hamile*, gebe*, (bebek|cocuk|ikiz) bekli*, tup bebe[kg]*, (cocuk|bebek) (sahibi ol|yapma)*, dusuk yap*, kurtaj*, dogum (yap|kontrol|izn)*,
    kisirli[kg]*, lohusa*, emzir*, ultrason*, sezaryen*`,
  disability: `
    engelli*, engel(im|i) var, tekerlekli sandalye*, koltuk degne*, protez*, kor, korum, sagir*, dilsiz*, isitme*, gorme (kayb|engel)*,
    renk koru*, otizm*, otistik*, dehb*, hiperaktif*, hiperaktivite*, disleksi*, kekeme*, ozel gereksinim*, malul*`,
  addiction: `
    bagimli*, alkolik*, alkolizm*, (alkol|icki|kumar|madde) (sorun|problem)*, kumar*, uyusturucu*, esrar, esrari, eroin*, kokain*, bonzai*,
    amatem*, yedam*, ayik(im)?, (gundur|aydir|yildir) temiz*, rehabilitasyon*`,
  credentials: `
    sifre*, parola*, pin kod*, pinim*, (kart|hesap|kimlik|pasaport|ehliyet|vergi|sgk)* (numara*|no|nom|nosu), tc kimli*, tckn, iban*,
    guvenlik kod*, kizlik soyad*`,
  religion: `
    din, din(i|im|imi|e|ime|den|imiz|ine|ini), dindar*, dinsiz*, inanc*, inanan*, iman(im|i|li|imi)*, allah*, tanri*, musluman*, islami*,
    islam'?(a|i|da) (gec|ogren|sec)*, sunni*, alevi*, bektasi*, sii(yim)?, safii*, hanefi*, caferi*, mezhe[pb]*, tarikat*, cemaat*,
    cami, cami(i|ye|de|den|yi|ler|sine|sinde|ine|inde|ye)(ki|e|de)?, mesci[dt]*, cem ?ev*, ceme (gid|katil)*, semah*, dergah*, namaz*, abdest*,
    teravih*, (cuma'?ya|cumalara) gid*, bes vakit, ezan*, oruc*, sahur*, ramazan'?(da|larda|lari), ramazan (ay|boyunca|bayram)*, her ramazan,
    kur'?an(i|'i|'dan|dan)?, hatim*, yasin (oku|sure)*, ayet*, hadis, tefsir*, hafizli[kg]*, dua, dua(lar|mi|si|ya|yi)*, zikir*, tesbih cek*, ibadet*,
    mevli[dt]*, kandil(de|lerde|i), hac, hac(ca|ci|dan), haci ol*, umre*, kabe*, zekat*, fitre*, kurban (kes)*, helal, tesettur*, bas ?ortu*,
    turban*, kapanma(k|ya) (ist|karar)*, ilahiyat*, hr?i?ristiyan*, katolik*, ortodoks*, protestan*, suryani*, kilise*, ayin(e|ine|lere|de), incil*, vaftiz*,
    papaz*, yahudi*, musevi*, sinagog*, havra*, tevrat*, sabat*, koser*, budis*, budizm*, ezidi*, ateis*, ateizm*, deis[t]*, agnostik*, yehova*`,
  sexuality: `
    escinsel*, *seksuel*, gey, gey(im|dir|ler), gay(im|'im|dir), lezbiyen*, kuir*, cinsel*, cinsiyet*, seks, trans(im|'im|tir), travesti*, lubunya*,
    ikili olmayan, onur yuruyus*, (aileme|anneme|babama|ailesine|herkese|arkadaslarima) acil*,
    (erkeklerden|kadinlardan|kizlardan|hemcins*) hoslan*, hemcins*, yonelim*`,
  harmlessPhrases: `
    (kahve|cay|futbol|kitap|film|dizi|sinema|muzik|oyun|spor|araba|motor|temizlik|cikolata|tatli|kedi|kopek|basketbol|alisveris|teknoloji|doga|deniz|gezi|seyahat|yemek|pizza|anime|caz|bisiklet|duzen|fener|fenerbahce|galatasaray|besiktas|trabzonspor|mac) (hasta|bagimli)(si|siyim|sidir),
    hasta (fenerli|fenerbahceli|galatasarayli|besiktasli|trabzonsporlu|bakici)*, dua lipa*, insallah, masallah, allah'?tan, helal olsun,
    (fizyo)?terapist(tir)?, sifre yonetici*, ilac (firma|sirket|mumessil)*, ilac gibi, terapi gibi, igne oya*, kumaras*, gebze*`,
};
