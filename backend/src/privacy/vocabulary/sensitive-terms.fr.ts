import type { SensitiveTerms } from './sensitive-terms.js';

/** No list holds every brand, so whatever a person "takes" counts as a drug unless it is one of these. */
const ORDINARY_OBJECTS =
  `(cafe|the|petit|ptit|dej|dejeuner|diner|souper|repas|gouter|chocolat|lait|sucre|jus|eau|pain|croissant|fruit|tisane|
  douche|bain|pause|temps|velo|voiture|auto|char|moto|scooter|trottinette|bus|train|metro|tram|rer|cours|lecon|photo|note|nouvelle|
  vacance|conge|retraite|journee|soiree|matinee|vendredi|mercredi|billet|place|sac|livre|appareil|chien|fils|fille|enfant|
  soin|plaisir|recul|muscle|poids|masse|abonnement|vitamine|creatine|proteine|apero|legume|poisson|viande|essence|premier|premiere)[sx]?`.replaceAll(
    /\s/g,
    '',
  );

export const FRENCH_SENSITIVE_TERMS: SensitiveTerms = {
  health: `
    malad(e|es|ie|ies), patholog*, souffr(e|es|ent|ais|ait|ant|ir) d*, atteinte?s? (de|du|des|d), chronique(ment)?s?,
    troubles? (de|du|des|d|bipolaire|anxieux|alimentaire|obsessionnel|cardiaque)s?, (probleme|souci|ennui)s? (de sante|cardiaques?|de coeur|de dos|respiratoires?|renaux),
    sante mentale, ald, arret (maladie|de travail), rechut*, convalescen*, gueri(r|e|son)?, soign(er|e|ee) (ma|mon|mes|sa|son|ses|pour),
    traitements?, suivie? (pour|par un|par une|medical), depistage*, tumeur*, leucemi*, chimio*, cancero*, irm, scanner de,
    kystes?, nodules?, glycemi*, (ma|sa|de la|trop de) tension, tension arterielle, prises? de sang, bilan sanguin, bpco,
    apnees? du sommeil, infarctus, cardiaque*, arythmi*, tachycardi*, insuffisan(ce|t|te) (renal|cardiaque|respiratoire)*,
    avc, anevrisme*, phlebite*, embolie*, pontage*, crises? (d|de) ?(angoisse|panique|goutte|foie|tetanie), convulsion*, vertiges,
    acouphene*, demence*, sclerose*, (une|la|ma|sa) sep, charcot, myopathi*, mucoviscidose, coeliaque*, ulcere*, hernie*,
    (la|de) goutte, reins?, renale?s?, cirrhose*, hepatite*, intestin*, colon irritable, endometriose*, sopk, ovaires?,
    (mes|ses) regles, dialys*, greffe*, oper(e|ee|er|ation) (du|de|des|d|a coeur), (me|se) faire operer, (mon|son|une) operation,
    chirurgie*, hospitalis*, soins (palliatifs|intensifs), coma, blessure*, entorse*, sciatique*, lombalgi*, lumbago,
    scoliose*, tendinite*, arthrose*, polyarthrite*, spondyl*, rhumatis*, mal (de|au|aux|a la) (dos|genou|genoux|tete|hanche|ventre),
    maux de, douleurs?, zona, glaucome*, dmla, vih, sida, seropo*, seroneg*, mst, (une|des|les) ist, auto immun*,
    drepanocyt*, carences?, surpoids, insomni*, deprim*, angoisse*, anxieu*, (des|mes|ses|un|de) tocs?, tspt, tca, boulimi*,
    automutil*, scarifi*, *phobi(e|es|que), psy, psys, (mon|ma|un|une|le|la|chez) psycho(logue|therapeute), psychanaly*, kine,
    kinesitherapie, reeducation, orthophoni*, (mon|ma|le|la|un|une) (cardio|onco|neuro|rhumato|endocrino|dermato|pneumo|nephro|diabeto|uro)logue,
    gyneco*, dermato, groupe de parole, bronchite*, gastrite*, sinusite*, cystite*, colite*, rectocolite*, meningite*, thrombose*,
    psychose*, nevrose*, fibrom*, [a-z]*[a-z][a-z][a-z](ectomie|algie|plegie|plegique|opathie|oscopie|emie)`,
  medication: `
    medicament*, medocs?, cachets?, comprimes?, gelules?, pilules?, ordonnances?, piqures?, posologie, inhalateur*, anxiolytique*,
    somnifere*, neuroleptique*, antalgique*, antidouleur*, calmants?, corticoide*, betabloqu*, tritherapie, (la|sous) prep,
    doliprane, dafalgan, lexomil, temesta, seresta, stilnox, imovane, seroplex, deroxat, laroxyl, tercian, depakine, kardegic,
    previscan, tahor, glucophage, inexium, aerius, seretide, roaccutane, lysanxia, teralithe, oestrogene*,
    (prends?|prendre|avale) (_ )?(mon |ma |mes |son |sa |ses |du |des |de la |de l')(?!${ORDINARY_OBJECTS}(?![a-z]))_,
    (suis|est|mise?) sous (?!(la|le|les|l|un|une|pression|contrat)(?![a-z]))_, sintrom, collyre*, (mes|ses) gouttes, pommade*`,
  pregnancy: `
    enceintes?, grossesse*, attend(s|ons|ent)? (un|une|des|son|notre|leur|mon) (_ )?(bebe|enfant|jumeaux|fille|garcon),
    (avoir|faire) un (_ )?(bebe|enfant), accouch*, fausses? couches?, ivg, avort*, fiv, pma, sterilet, sterilite, echographi*,
    conge (mat|maternite), allait(e|er|ement) (mon|ma|son|sa|encore), j'allaite, allaitement, post partum, (ma|sa) sage femme`,
  disability: `
    fauteuil roulant, bequilles?, invalid(e|es|ite), mdph, rqth, aah, aveugles?, malvoyant*, non voyant*, sourde?s?, surdite,
    malentendant*, (appareil|prothese)s? auditi*, prothese*, muet(te)?, daltonien*, trisomi*, tdah?, tsa, dys, begue, begaie*,
    neuroatypique*, hyperacti*, mobilite reduite`,
  addiction: `
    alcoolique*, alcoolisme, alcoolo, dependan(t|te|ce) (a|au|aux), accro (a l'alcool|aux jeux d'argent|aux paris|a la coke),
    toxico*, drogu(e|es|ee|er), sevrage*, desintox*, abstinen*, sobre, sobriete, subutex, (probleme|souci)s? (d|avec l) ?'?alcool,
    fume (du shit|des joints|un joint|de l'herbe|de la beuh), narcotiques anonymes`,
  credentials: `
    mots? de passe, mdp, code (secret|pin|confidentiel|cb|d'acces|wifi), code de (ma |la |sa )?(carte|cb), digicode, cryptogramme,
    rib, numero (de |d')(ma |mon )?(carte|compte|secu|securite sociale|passeport|permis|identite), numero fiscal,
    nip, (mon|son) nas, assurance sociale, numero avs,
    registre national`,
  religion: `
    religieu(x|se|ses), croyante?s?, pratiquante?s?, (ma|sa|la|leur|notre) foi, dieu, chretien*, christianisme, catho, cathos,
    catholique*, temoins? de jehovah, eglises?, messe, (aux|les) messes, paroiss*, culte, (au|le) temple, (le|mon|notre|un) (cure|pretre|pasteur),
    aumoner*, catechis*, cate, bapteme*, baptis(e|ee|er|es) (a|en|le|mon|ma|notre), (me|se) faire baptiser, (me|se) confess*, chapelet,
    careme, evangile*, pelerin*, prie, prient, prier, prions, priere*, musulman*, l'islam, islamique*, mosquee*, coran*, aid el,
    (fete*|pour) l'aid, (le|du) voile (depuis|islamique), port(e|er|ent) le (voile|foulard), voilee, hadj, omra, mecque, chiite*, soufi*, juifs?, juives?,
    judaisme, rabbin*, chabb?at, (c|k)ash?er, cacher?out, mange* cacher, kippa, kippour, pessah, hanouc?k?a, (bar|bat) mitsva, hindou*,
    bouddh*, athee*, agnostique*, (me|se|suis|est|s'est) converti*`,
  sexuality: `
    lesbienne*, *sexuel*, sexe, homos, homoparent*, (suis|est|etre) (bi|pan), gouine*, pede, (suis|est) gai, transgenre*, transidenti*,
    (ma|sa|en) transition, transitionn*, non binaire*, (identite|changer|dysphorie) de (genre|sexe), pronoms?, iel,
    marche des fiertes, polyamour*, couple libre, libertin*, sorti* du placard,
    (aime|prefere|attiree? par) les (hommes|femmes|garcons|filles|mecs)`,
  harmlessPhrases: `
    (une|des|la|ma|de) religieuses?, (comme|un truc de|un) malade de, comme une? malade, (une|des|mon|l) ?'?enceintes? (bluetooth|connectee|portable)s?,
    une enceinte, traitement de texte, (mon|ma|sa|une|la|des|ses) chroniques?, (je t'en|je vous en|je te|je vous) prie, mon dieu, ma foi oui,
    (film|serie|livre|album)s? cultes?, (est|comme|devenir|etre) (psy|kine|orthophoniste|dermato|gyneco|*therapeute|*logue|psychiatre),
    accro (au|a la|aux) (cafe|chocolat|sport|series|the|lecture), (degustation|test) a l'aveugle, academie, (ms) (word|office|excel),
    (ami|amie|cousin|frere|collegue|voisin|copain|pote|fils|oncle) (s'appelle |est |c'est )christian, du cachet`,
};
