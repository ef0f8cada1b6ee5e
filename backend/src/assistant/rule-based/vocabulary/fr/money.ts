import type { WordGroup } from '../../lexicon/vocabulary.js';

export const FRENCH_MONEY: WordGroup[] = [
  { currency: 'EUR', phrases: 'e, eu, eurs, boule, balle, roro, eus, uros' },
  { currency: 'USD', phrases: 'dollar, dollar américain, dollars américains, dollars us' },
  { currency: 'CAD', phrases: 'dollar canadien, piasse, piastre, $ ca, $ can, $ cad' },
  { currency: 'GBP', phrases: 'livre sterling, livres sterling, livre, pound' },
  { currency: 'TRY', phrases: 'livre turque, livres turques, lire turque, lire' },
  { currency: 'CHF', phrases: 'franc, franc suisse, francs suisses, frs, fr, balles suisses' },
  { currency: 'MAD', phrases: 'dirham, dh, dhs' },
  { currency: 'TND', phrases: 'dinar tunisien' },
  { currency: 'DZD', phrases: 'dinar algérien' },
  { currency: 'XOF', phrases: 'fcfa, franc cfa, cfa, f cfa, francs cfa' },
  { currency: 'MXN', phrases: 'peso' },
  { currency: 'INR', phrases: 'roupie' },
  { currency: 'SEK', phrases: 'couronne suédoise' },
  { currency: 'DKK', phrases: 'couronne danoise' },
  { currency: 'NOK', phrases: 'couronne norvégienne' },
  { currency: 'CZK', phrases: 'couronne tchèque' },
  { markers: ['subunit'], phrases: 'centime, ct, cts, cenne, cennes' },
  {
    markers: ['past', 'spend'],
    phrases: `
      payé, dépensé, acheté, racheté, réglé, commandé, réservé, renouvelé, claqué, déboursé,
      lâché, craqué, craqué pour, craqué sur, cramé, raqué, casqué, loué, souscrit, rechargé,
      flambé, chopé, cotisé, participé, avancé, me suis offert, me suis payé,
      me suis fait plaisir, dû payer, dû acheter, dû racheter, fini par acheter,
      fini par prendre, investi dans, douillé, gazé, ressorti avec, ressortie avec, reparti avec,
      repartie avec, flaubé, garroché, aligné, craché, balancé, banqué, pécho, acquitté,
      y ai laissé, j'y ai laissé, tanké`,
  },
  {
    markers: ['past', 'self', 'spend'],
    phrases: 'je me suis offert, je me suis payé, je me suis acheté, je me suis fait plaisir',
  },
  {
    markers: ['spend'],
    phrases: `
      payer, acheter, dépenser, achat, paiement, règlement, commande, achète, dépenses`,
  },
  {
    markers: ['obtain', 'past'],
    phrases: `
      pris, prise, repris, mis, remis, laissé, changé, remplacé, réparé, récupéré, trouvé,
      déniché, ramené, sorti, ai eu, l'ai eu`,
  },
  {
    markers: ['obtain', 'past', 'self'],
    phrases: "j'ai eu, je l'ai eu, je l'ai eue, je les ai eus, je les ai eues",
  },
  { markers: ['cost'], phrases: 'prix, montant, coût, la note, note de, ça fait, soit' },
  {
    markers: ['cost', 'past'],
    phrases: `
      coûté, m'a coûté, nous a coûté, m'ont coûté, j'en ai eu pour, on en a eu pour,
      en ai eu pour, revenu à, m'est revenu à, ça m'a fait, ça a fait, partis, envolés,
      m'est revenu, est revenu à, s'est élevé à, monté à, y sont passés`,
  },
  {
    markers: ['charge', 'past'],
    phrases: `
      prélevé, débité, facturé, m'a pris, m'ont pris, m'a compté, ponctionné, m'a prélevé,
      m'a débité, m'ont prélevé, m'ont facturé, retenu`,
  },
  { markers: ['charge'], phrases: 'prélèvement, prlv, prélèvement auto, débit' },
  {
    markers: ['give', 'past'],
    phrases: `
      donné, filé, envoyé, viré, versé, offert, prêté, glissé, refilé, fait un virement,
      fait un lydia, fait un chèque, rendu, reversé, restitué, rétrocédé, remis un chèque, légué,
      alloué, accordé, octroyé`,
  },
  {
    markers: ['past', 'receive'],
    phrases: `
      reçu, reçue, touché, gagné, perçu, empoché, crédité, hérité, m'a payé, m'ont payé,
      m'a réglé, été payé, rapporté, virement reçu, virement de la part de, rentrée d'argent,
      récolté, ramassé, palpé, rentré sur le compte, rentrés, déposé dans mon compte,
      m'a rapporté, me suis fait payer, encaissé, trouvé un billet, trouvé une pièce,
      trouvé par terre`,
  },
  { markers: ['arrive', 'past'], phrases: 'tombé, arrivé, rentré, est là' },
  {
    category: 'other_income',
    markers: ['dominant', 'past', 'sell'],
    phrases: `
      vendu, vendue, revendu, revendue, vente, revente, refourgué, fourgué, bazardé, cédé, bradé,
      écoulé, liquidé`,
  },
  { markers: ['past', 'withdraw'], phrases: 'retiré, tiré' },
  { markers: ['withdraw'], phrases: 'retrait, distributeur, dab, tirette, distrib' },
  { markers: ['deposit', 'past'], phrases: 'déposé' },
  { markers: ['deposit'], phrases: 'dépôt' },
  { markers: ['past', 'transfer'], phrases: 'transféré, basculé, déplacé, mis de côté, placé' },
  { markers: ['transfer'], phrases: 'virement, transfert' },
  {
    accountKind: 'bank',
    markers: ['savings'],
    phrases: 'épargne, compte épargne, livret, livret a, ldd, ldds, pel, lep',
  },
  {
    accountKind: 'bank',
    phrases: `
      banque, compte, compte courant, compte bancaire, compte chèque, compte joint, mon compte,
      le compte`,
  },
  { accountKind: 'card', phrases: 'carte, cb, carte bleue, carte bancaire, carte de crédit' },
  { accountKind: 'cash', phrases: 'espèces, liquide, cash, porte-monnaie' },
  {
    markers: ['total'],
    phrases: `
      total, au total, en tout, tout compris, le tout, pour le tout, pour les deux, les deux,
      pourboire compris, pourboire inclus, ttc, au final, reste à charge, de ma poche,
      après réduction, après remise, nous deux, pour nous deux, à nous deux, tous les deux,
      toutes les deux, nous trois, nous quatre, pour la table, pour tout le monde, aller-retour,
      soit, ça fait`,
  },
  {
    markers: ['each'],
    phrases: `
      chacun, chacune, par personne, par tête, pièce, l'unité, la place, par pers, la nuit, l'un,
      l'une, par nuit, par séance, la pièce`,
  },
  {
    markers: ['share'],
    phrases: `
      ma part, pour ma part, pour moi, ma moitié, ma participation, de mon côté, ma pomme`,
  },
  {
    markers: ['split'],
    phrases: `
      partagé, divisé, moitié-moitié, moit-moit, fait moitié, coupé en, à parts égales,
      chacun sa moitié, fifty-fifty, 50/50, réparti`,
  },
  { markers: ['tip'], phrases: 'pourboire, pourliche, garçon, serveur, serveuse, pour le service' },
  {
    markers: ['former_price'],
    phrases: `
      au lieu de, au lieu d', à la base, prix initial, affiché, initialement, normalement,
      valait, d'une valeur de, prix normal, plutôt que`,
  },
  {
    markers: ['discount'],
    phrases: `
      réduction, réduc, remise, économisé, économie, de moins, bon d'achat, ristourne,
      de plus que`,
  },
  {
    markers: ['balance'],
    phrases: `
      reste, restant, budget, plafond, à découvert de, dette, mon solde, le solde, solde de`,
  },
  {
    markers: ['price_mention'],
    phrases: `
      devis, estimation, estimé, coûte, coûtent, vaut, valent, augmente, augmenté, augmentation,
      monte à, grimpé, demande, demandent, réclame, propose, proposé, trop cher, trop chère,
      trop chers, c'est trop, hors de prix, pas les moyens, repéré, essayé, en vitrine,
      à partir de, paraît, en ce moment, annoncé, veut, chiffré, chiffre à, tarif annoncé,
      facturent, affichent, vu en, vu un, vu une, vu des, est rendu à, rendu à, rendue à,
      rendus à, sont rendus à, soumission, ils veulent, ils demandent, en demande, en veut,
      flambe, flambent, a doublé, se vend, se vendent, coté, facture envoyée, envoyé la facture,
      envoyé ma facture, envoyé une facture, impayé, impayée, de nos jours, pensais, croyais,
      je m'attendais à, actuellement, pour l'instant, étiquette, passe, passent`,
  },
  {
    markers: ['abandoned'],
    phrases: `
      changé d'avis, mais non, reposé, renoncé, laissé tomber, pas acheté, pas pris, pas prise,
      pas payé, pas encore payé, pas encore réglé, pas craqué, pas commandé, pas réservé,
      rien acheté, rien pris, rien payé, non merci, je réfléchis, c'était offert, était offert,
      c'était gratuit, gratuit, gratuite, gratos, j'ai dit non, j'ai refusé, j'ai résisté,
      me suis retenu, me suis retenue, me suis abstenu, pas question, pas encore, sous garantie,
      ça attendra, je passe mon tour, rupture de stock, en rupture, c'était complet,
      plus de place, reparti sans, repartie sans, j'ai abandonné, j'ai renoncé, hors budget,
      une autre fois, plus tard peut-être, on verra, j'hésite encore, pas débité, pas facturé,
      rien déboursé, rien coûté, j'ai annulé, tant pis, sans moi, trop cher pour moi,
      sont malades, ils sont fous, ils sont malades, ça va pas la tête, non mais oh,
      faut pas pousser, faut pas abuser, ils rêvent, même pas en rêve, jamais de la vie,
      laisse faire, oublie ça, pas pour moi, j'ai passé mon tour, laissé en rayon, laissé là,
      remis en rayon, sans façon, très peu pour moi, hors de question, c'est mort, refusée,
      carte refusée, paiement refusé, paiement rejeté, pas passé, pas passée,
      j'attends les soldes, j'attends que ça baisse, j'attends une promo, resté dans le panier,
      panier abandonné, tenu bon, c'est non, résilié à temps, annulé à temps, no way, pas moyen,
      fait demi-tour, tourné les talons, rebroussé chemin, passé mon chemin, pris la fuite,
      parti en courant, partie en courant, ressorti direct, ressortie direct, les mains vides`,
  },
  {
    markers: ['other_paid'],
    phrases: `
      m'a invité, m'ont invité, nous a invité, nous ont invité, lui qui a payé, elle qui a payé,
      eux qui ont payé, lui qui paie, elle qui paie, qui a payé, qui a réglé, qui ont payé,
      qui régale, qui a régalé, qui invitait, qui invite, qui a invité, qui payait, offert par,
      payé par, réglé par, invité par, aux frais de, note de frais, sa tournée, m'a payé le,
      m'a payé un, m'a payé une, m'a offert le, m'a offert un, m'a offert une, m'a offert des,
      m'a acheté, a tout payé, a régalé, qui a offert, qui offre, qui offrait,
      qui a tenu à payer, a tenu à payer, a insisté pour payer, pas voulu que je paie,
      pas voulu que je paye, pas laissé payer, cadeau de ma, cadeau de mon, la boîte a payé,
      la boîte qui paie, payé par la boîte, payé par le boulot, a payé la traite, payé la traite,
      sur son bras, sur le bras, aux frais du, aux frais de la, offert par la maison, m'a régalé,
      nous a régalés, m'a rincé, a rincé, qui rince, qui a rincé, a réglé la note,
      a pris l'addition, pris en charge, prise en charge, tout pris en charge, couvert par,
      tiers payant, l'assurance a payé, l'assurance a couvert, l'assurance paie,
      qui a pris l'addition, c'était pour lui, c'était pour elle, c'était pour eux,
      c'est pour lui, c'est pour elle, sur sa carte, avec sa carte, sur sa boîte, sur sa société,
      sur son compte, sur sa note, à ses frais, à leurs frais, à sa charge, de sa poche,
      pas eu à payer`,
  },
  {
    markers: ['self_paid'],
    phrases: `
      moi qui ai payé, moi qui paye, moi qui paie, moi qui régale, moi qui invite,
      moi qui ai invité, moi qui ai réglé, ma tournée, c'est pour moi, moi qui offre, en caisse,
      à la caisse`,
  },
  {
    markers: ['limit'],
    phrases: 'moins de, maximum, max, au plus, pas plus de, limiter, pas dépasser, sous les',
  },
  { markers: ['save'], phrases: 'économiser, épargner, mettre de côté' },
  {
    markers: ['membership'],
    phrases: `
      abonnement, abo, forfait, adhésion, licence, cotisation, inscription, renouvellement, pass,
      mensuel, annuel`,
  },
  {
    category: 'salary',
    phrases: `
      salaire, paie, prime, treizième mois, 13e mois, 13ème mois, heures sup, heures supp,
      retraite, intéressement, acompte sur salaire, gratification, indemnité, prime de noël,
      solde de tout compte, ma paye, la paye, paye reçue, paye tombée, paye du mois, paye de,
      pourboires, pension de retraite, ma pension, complémentaire retraite, agirc, carsat,
      virement du salaire, prime de noel, congés payés, indemnités, boni, bonus, chèque de paie,
      chèque de paye, paye rentrée, paye déposée, pécule, pécule de vacances, avs, rente,
      ma rente, treizième, 13e salaire, recette du jour, heures supplémentaires, prime de panier,
      intérim, paie d'intérim, paye d', alternance, job étudiant, paye du, paie du, gratif,
      jour de paye, jour de paie`,
  },
  {
    category: 'freelance',
    phrases: `
      freelance, mission, presta, prestation, pige, auto-entrepreneur, droits d'auteur,
      honoraires reçus, consulting, malt, micro-entreprise, cachet de, facture réglée par,
      facture encaissée, facture client, tjm, solde de la mission, cours donné, cours donnés,
      au black, travail au noir`,
  },
  {
    category: 'refund',
    markers: ['dominant'],
    phrases: `
      remboursement, remboursé, rembourse, remb, trop-perçu, m'a rendu, m'ont rendu,
      caution rendue, caution récupérée, récupéré ma caution, crédit d'impôt, dédommagement,
      retour d'impôt, retour d'impôts, notes de frais remboursées, régularisation en ma faveur,
      recrédité, geste commercial`,
  },
  { category: 'refund', markers: ['generic'], phrases: 'retour' },
  {
    category: 'investment',
    phrases: `
      intérêts, dividende, plus-value, coupons, rendement, obligations, obligation, coupon, scpi,
      intérêts livret`,
  },
  { category: 'investment', markers: ['generic'], phrases: 'actions, crypto, pea, placement' },
  {
    category: 'gift_income',
    phrases: "héritage, argent d'anniversaire, pour mes étrennes, mes étrennes, étrennes",
  },
  {
    category: 'other_income',
    phrases: `
      revenu, caf, apl, allocation, alloc, allocs, chômage, pôle emploi, france travail, bourse,
      gain, locataire, vide-grenier, prime d'activité, rsa, bourse du crous, aide au logement,
      allocations familiales, pension reçue, loyer perçu, loyer encaissé, chèque énergie,
      prime de rentrée, indemnisation, parrainage, cagnotte reçue, allocation canadienne,
      allocation famille, crédit tps, chèque du gouvernement, vente de garage, prime pac,
      subvention, tontine reçue, indemnités journalières`,
  },
  { markers: ['measure'], phrases: 'livre, lire' },
  { category: 'refund', markers: ['generic', 'past'], phrases: 'retourné, renvoyé' },
  { category: 'refund', markers: ['dominant', 'past'], phrases: 'remboursé' },
  {
    accountKind: 'card',
    markers: ['repayment'],
    phrases: 'remboursé ma carte, remboursé la carte, solde de la carte, encours carte',
  },
  {
    markers: ['each', 'unit_rate'],
    phrases: `
      le litre, le kilo, du litre, du kilo, le kg, /l, /kg, par litre, de l'heure, /h, la livre,
      le stère, la tonne, le mètre, le m2`,
  },
  {
    markers: ['buy'],
    phrases: `
      acheté, racheté, commandé, pris, craqué pour, chopé, déniché, je me suis offert,
      je me suis acheté, me suis offert`,
  },
  { markers: ['give'], phrases: 'lydia, wero, paylib, paypal, chèque, remboursé' },
  {
    category: 'gifts',
    markers: ['dominant'],
    phrases: `
      étrennes du facteur, étrennes au facteur, étrennes de la gardienne, étrennes du gardien,
      étrennes à, étrennes des éboueurs, étrennes pour`,
  },
  { currency: 'XPF', phrases: 'francs pacifique, francs cfp' },
  { currency: 'MGA', phrases: 'ariary' },
  { currency: 'MUR', phrases: 'roupies mauriciennes' },
  { markers: ['buy', 'past'], phrases: 'magasiné' },
  {
    category: 'fuel',
    markers: ['past', 'spend'],
    phrases: 'gazé, tanké, fait le plein, refait le plein',
  },
  {
    category: 'freelance',
    markers: ['generic'],
    phrases: `
      contrat, acompte, traduction, chantier, site, logo, article, shooting, graphiste,
      commande client`,
  },
  { markers: ['earn'], phrases: 'gagné, empoché' },
  { category: 'freelance', markers: ['generic', 'payer'], phrases: 'client, cliente' },
  {
    category: 'other_income',
    markers: ['dominant'],
    phrases: `
      prime de parrainage, prime de bienvenue, prime d'ouverture, revenus, bénéfice,
      recettes pub, monétisation`,
  },
  {
    markers: ['earn', 'past', 'self'],
    phrases: "me suis fait, je me suis fait, j'me suis fait, jme suis fait",
  },
  {
    markers: ['discount', 'voucher'],
    phrases: `
      bon d'achat, bon de réduction, code promo, moins, carte fidélité, cagnotte fidélité`,
  },
  { markers: ['encounter'], phrases: 'reçu' },
  {
    markers: ['negation'],
    phrases: `
      no way, pas moyen, hors de question, pas question, jamais de la vie, même pas en rêve`,
  },
  {
    category: 'restaurant',
    markers: ['generic'],
    phrases: "a pris l'addition, qui a pris l'addition",
  },
];
