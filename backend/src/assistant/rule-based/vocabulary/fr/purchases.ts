import type { WordGroup } from '../../lexicon/vocabulary.js';

export const FRENCH_PURCHASES: WordGroup[] = [
  {
    category: 'restaurant',
    markers: ['meal'],
    phrases: `
      petit-déjeuner, petit-déj, ptit déj, p'tit déj, ptit dej, déjeuner, déj, dîner, souper,
      goûter, brunch, repas, casse-croûte, encas, en-cas, dessert, pique-nique, collation,
      pause déj, pause déjeuner, gueuleton`,
  },
  {
    category: 'restaurant',
    markers: ['venue'],
    phrases: `
      restaurant, resto, restau, brasserie, bistrot, bistro, cantine, cafétéria, cafète, self,
      crêperie, pizzeria, traiteur, food truck, fast-food, snack, friterie, bouchon lyonnais,
      trattoria, resto u, ru, kebabier, glacier, buffet`,
  },
  {
    category: 'restaurant',
    markers: ['generic'],
    phrases: `
      addition, bouffe, nourriture, menu, formule, japonais, jap, chinois, indien, italien, thaï,
      libanais, coréen, vietnamien, mexicain, grec, manger`,
  },
  {
    category: 'restaurant',
    markers: ['food'],
    phrases: `
      pizza, burger, hamburger, frites, sandwich, sandwiches, jambon-beurre, panini, wrap, kebab,
      tacos, burrito, sushi, maki, ramen, pho, bo bun, bobun, nems, pad thaï, curry, poke,
      poké bowl, salade, soupe, velouté, potage, quiche, tarte, croque-monsieur, croque, galette,
      crêpe, gaufre, omelette, steak, steak frites, entrecôte, tartare, moules, moules frites,
      couscous, tajine, paella, tapas, raclette, fondue, tartiflette, choucroute, cassoulet,
      blanquette, bourguignon, pot-au-feu, ratatouille, gratin, lasagnes, risotto, carbonara,
      carbo, bolognaise, bolo, falafel, bagel, hot-dog, plat du jour, plat, glace, gâteau,
      pâtisserie, éclair, macaron, cookie, muffin, brownie, donut, flan, tiramisu, churros,
      tartine, restes, purée, hachis, poutine, huîtres, planche, naan, dahl, wok, nouilles,
      pop-corn, popcorn`,
  },
  {
    category: 'coffee',
    markers: ['food'],
    phrases: `
      café, caf, kawa, expresso, espresso, café crème, cappuccino, latte, déca, allongé,
      noisette, thé, tisane, infusion, matcha, chocolat chaud, smoothie, jus, bubble tea, coca,
      soda, limonade, orangina, perrier, diabolo, boisson`,
  },
  { category: 'coffee', markers: ['venue'], phrases: 'salon de thé, coffee shop, machine à café' },
  {
    category: 'bar',
    markers: ['food'],
    phrases: `
      bière, binouze, pinte, un demi, verre, cocktail, mojito, spritz, apéro, apéritif, kir,
      pastis, ricard, vin chaud, verre de vin, shot, tournée, conso, digestif, un pot, un coup,
      mousse`,
  },
  {
    category: 'bar',
    markers: ['venue'],
    phrases: `
      bar, pub, troquet, bar à vin, terrasse, afterwork, after work, happy hour, guinguette,
      buvette, comptoir`,
  },
  {
    category: 'food_delivery',
    markers: ['food'],
    phrases: 'à emporter, livraison de repas, plat à emporter',
  },
  { category: 'food_delivery', markers: ['generic'], phrases: 'livraison, livré, livrer' },
  {
    category: 'groceries',
    phrases: `
      courses, les courses, commissions, provisions, plein de courses, drive, alimentation,
      papier toilette, pq, lessive, liquide vaisselle, sopalin, produits ménagers, sacs poubelle,
      éponges, farine, sucre, huile, huile d'olive, épices, café en grains, café moulu, capsules,
      dosettes, pack d'eau, pack de bières, pack de lait, bouteille de vin, surgelés, conserves,
      panier de légumes, amap, mouchoirs`,
  },
  {
    category: 'groceries',
    markers: ['merchant', 'venue'],
    phrases: `
      supermarché, hypermarché, supérette, épicerie, épicier, marché, au marché, du marché,
      boulangerie, boulange, boulanger, boulangère, boucherie, boucher, charcuterie, charcutier,
      poissonnerie, poissonnier, fromagerie, fromager, primeur, maraîcher, caviste, magasin bio,
      dépanneur, casino, inter`,
  },
  {
    category: 'groceries',
    markers: ['food'],
    phrases: `
      pain, baguette, tradition, tradi, croissant, pain au chocolat, chocolatine, viennoiserie,
      brioche, chouquettes, lait, œuf, beurre, fromage, comté, camembert, yaourt, crème fraîche,
      céréales, muesli, flocons d'avoine, riz, pâtes, lentilles, quinoa, tofu, poulet,
      poulet rôti, bœuf, porc, veau, agneau, dinde, canard, jambon, lardons, saucisse, saucisson,
      viande, poisson, saumon, thon, crevettes, cabillaud, foie gras, fruit, légume, pomme,
      banane, oranges, clémentines, mandarines, raisin, fraise, framboise, citron, poire, pêches,
      melon, cerise, kiwi, avocats, tomate, pomme de terre, patate, oignon, ail, carotte,
      courgette, poireau, brocoli, épinards, haricots, champignon, potiron, concombre, noix,
      amandes, confiture, miel, nutella, chips, biscuit, chocolat, bonbon, chewing-gum,
      bouteille d'eau, vin, champagne, whisky, rhum, cidre, compote, bûche, pesto`,
  },
  {
    category: 'fuel',
    phrases: `
      essence, gazole, gasoil, gas-oil, diesel, carburant, sans plomb, sp95, sp98, e10, e85,
      le plein, plein, un plein, plein d'essence, plein de gazole, plein de gasoil,
      plein de diesel, recharge voiture, borne de recharge`,
  },
  {
    category: 'fuel',
    markers: ['generic', 'venue'],
    phrases: 'station-service, station essence, pompe',
  },
  {
    category: 'public_transport',
    phrases: `
      bus, métro, tram, tramway, train, billet de train, ticket de métro, ticket de bus,
      carnet de tickets, pass navigo, passe navigo, navette, ferry, autocar, transports,
      transports en commun, carte de transport, intercités, funiculaire`,
  },
  { category: 'taxi', phrases: 'taxi, vtc, tacot, course de taxi' },
  { category: 'parking', phrases: 'parking, stationnement, horodateur, parcmètre' },
  {
    category: 'transport',
    phrases: `
      péage, autoroute, télépéage, covoiturage, covoit, trottinette, trott, transport,
      réparation vélo, chambre à air`,
  },
  {
    category: 'car_maintenance',
    phrases: `
      vidange, révision, contrôle technique, pneu, frein, plaquettes, plaquettes de frein,
      disques de frein, embrayage, courroie, courroie de distribution, amortisseur,
      pot d'échappement, alternateur, bougies d'allumage, essuie-glace, pare-brise, pare-choc,
      batterie voiture, batterie de la voiture, lavage auto, lavage voiture, lavage,
      station de lavage, parallélisme, dépannage, dépanneuse, carrosserie, phare, lave-glace,
      huile moteur, crevaison, garage, entretien voiture, rétroviseur, boîte de vitesses`,
  },
  {
    category: 'car_maintenance',
    markers: ['provider'],
    phrases: 'garagiste, mécano, mécanicien, carrossier',
  },
  {
    category: 'car_maintenance',
    markers: ['generic'],
    phrases: `
      voiture, bagnole, auto, caisse, moto, scooter, clio, twingo, peugeot, renault, filtre`,
  },
  {
    category: 'rent',
    phrases: `
      loyer, crédit immobilier, crédit immo, prêt immobilier, prêt immo, caution,
      dépôt de garantie, mensualité du prêt, hypothèque`,
  },
  {
    category: 'rent',
    markers: ['generic', 'provider'],
    phrases: 'proprio, propriétaire, bailleur',
  },
  {
    category: 'housing',
    phrases: `
      charges, charges de copro, copro, copropriété, syndic, déménagement, garde-meuble,
      frais d'agence, logement, bois de chauffage`,
  },
  {
    category: 'housing',
    markers: ['provider'],
    phrases: 'femme de ménage, aide ménagère, jardinier, déménageur',
  },
  {
    category: 'home_repair',
    markers: ['provider'],
    phrases: `
      plombier, électricien, serrurier, chauffagiste, peintre, menuisier, maçon, couvreur,
      vitrier, ramoneur, artisan, bricoleur`,
  },
  {
    category: 'home_repair',
    phrases: `
      plomberie, chaudière, chauffe-eau, ballon d'eau chaude, toiture, robinet, évier, fuite,
      pot de peinture, perceuse, outil, vis, ampoule, quincaillerie, travaux, bricolage,
      carrelage, parquet, ramonage, serrure, volet, chasse d'eau, tondeuse, terreau,
      papier peint`,
  },
  {
    category: 'furniture',
    phrases: `
      meuble, canapé, canap, fauteuil, chaise, table, table basse, étagère, matelas, sommier,
      un lit, nouveau lit, commode, armoire, tapis, rideau, lampe, miroir, oreiller, coussin,
      couette, draps, housse de couette, serviettes, déco, frigo, réfrigérateur, lave-linge,
      machine à laver, lave-vaisselle, sèche-linge, four, congélateur, un bureau,
      chaise de bureau`,
  },
  {
    category: 'utilities',
    phrases: `
      électricité, élec, gaz, facture d'eau, facture eau, chauffage, fioul, énergie,
      ordures ménagères, granulés`,
  },
  { category: 'utilities', markers: ['generic'], phrases: 'eau' },
  {
    category: 'internet_phone',
    phrases: `
      internet, box, box internet, fibre, wifi, forfait mobile, forfait téléphone, forfait tel,
      forfait portable, facture de téléphone, facture téléphone, facture tel, facture mobile,
      carte sim, abonnement téléphone, abonnement mobile, orange, free, red by sfr`,
  },
  {
    category: 'insurance',
    markers: ['dominant'],
    phrases: `
      assurance, assur, mutuelle, assurance auto, assurance habitation, prévoyance,
      complémentaire santé`,
  },
  {
    category: 'bills',
    markers: ['generic'],
    phrases: 'facture, forfait, mensualité, crédit, prêt',
  },
  {
    category: 'pharmacy',
    phrases: `
      pharmacie, pharma, parapharmacie, pharmacien, médicament, médoc, ordonnance, doliprane,
      dafalgan, efferalgan, paracétamol, ibuprofène, aspirine, spasfon, smecta, sirop, pastilles,
      antibiotique, antibio, vitamine, compléments alimentaires, magnésium, pansement, collyre,
      spray nasal, pilule, thermomètre, autotest, pommade, cachets, ventoline`,
  },
  {
    category: 'doctor',
    markers: ['provider'],
    phrases: `
      médecin, docteur, toubib, doc, généraliste, dentiste, orthodontiste, dermato, dermatologue,
      ophtalmo, ophtalmologue, opticien, psy, psychologue, psychiatre, kiné, kinésithérapeute,
      ostéo, ostéopathe, pédiatre, gynéco, gynécologue, cardiologue, orl, podologue,
      orthophoniste, sage-femme, infirmière, nutritionniste, diététicienne, spécialiste,
      chirurgien, radiologue`,
  },
  {
    category: 'doctor',
    phrases: `
      consultation, consult, téléconsultation, urgences, prise de sang, analyses, labo,
      laboratoire, radio, irm, scanner, échographie, détartrage, carie, couronne dentaire,
      vaccin, thérapie, acupuncture, bilan sanguin`,
  },
  { category: 'doctor', markers: ['venue'], phrases: 'hôpital, hosto, clinique' },
  { category: 'health', phrases: 'lunettes, lunettes de vue, lentilles de contact, santé' },
  {
    category: 'fitness',
    phrases: `
      abonnement salle, abo salle, club de sport, licence de sport, dossard, forfait de ski,
      forfait ski, terrain, location de terrain, tapis de yoga, haltères, raquette,
      cours collectif`,
  },
  { category: 'fitness', markers: ['provider'], phrases: 'coach, coach sportif' },
  {
    category: 'clothing',
    phrases: `
      vêtement, fringue, habits, sape, tenue, chemise, chemisier, t-shirt, tee-shirt, pull,
      sweat, gilet, veste, manteau, doudoune, blouson, parka, imper, costume, robe, jupe, jean,
      pantalon, short, legging, chaussette, sous-vêtement, caleçon, soutien-gorge, lingerie,
      pyjama, maillot, maillot de bain, chaussure, baskets, bottes, bottines, escarpins,
      sandales, chaussons, mocassins, écharpe, gants, bonnet, chapeau, casquette, ceinture,
      cravate, collants, polaire, friperie, chaussures de rando, chaussures de running,
      chaussures de course, chaussures de sport, un jogging, survêtement`,
  },
  {
    category: 'electronics',
    phrases: `
      téléphone, tel, portable, ordinateur, ordi, tablette, écran, clavier, souris, casque,
      casque audio, écouteurs, enceinte, barre de son, chargeur, câble, adaptateur, coque,
      batterie, batterie externe, piles, appareil photo, imprimante, cartouche d'encre, encre,
      télé, télévision, console, manette, montre connectée, disque dur, clé usb, carte graphique,
      micro, liseuse, vidéoprojecteur`,
  },
  {
    category: 'shopping',
    phrases: `
      sac, sac à main, sac à dos, valise, parapluie, lunettes de soleil, bijou, collier,
      boucles d'oreilles, bracelet, bague, montre, portefeuille, bougie, vase, mug, gourde,
      mixeur, grille-pain, bouilloire, micro-ondes, aspirateur, cafetière, poêle, casserole,
      couteau, vaisselle, robot, radiateur, ventilateur, plaid, plante, cadre, affiche, carnet,
      stylo, papeterie, agenda, laine, tente, antivol, sapin, sapin de noël, guirlande,
      papier cadeau, électroménager, un vélo, nouveau vélo, sèche-cheveux, fer à repasser`,
  },
  {
    category: 'shopping',
    markers: ['generic'],
    phrases: `
      shopping, soldes, magasin, boutique, centre commercial, action, brocante, emplettes,
      matériel, matos`,
  },
  {
    category: 'entertainment',
    markers: ['pastime'],
    phrases: `
      film, concert, spectacle, pièce de théâtre, comédie musicale, opéra, ballet, stand-up,
      one man show, festival, expo, exposition, bowling, karaoké, escape game, mini-golf,
      laser game, paintball, karting, billard, fléchettes, jeu vidéo, jeux vidéo, jeu de société,
      jeu, puzzle, cirque, match, accrobranche, poker, blind test`,
  },
  {
    category: 'entertainment',
    markers: ['pastime', 'venue'],
    phrases: `
      cinéma, ciné, cinoche, théâtre, musée, galerie, zoo, aquarium, parc d'attractions,
      boîte de nuit, en boîte, discothèque, patinoire, fête foraine, marché de noël, stade,
      château`,
  },
  {
    category: 'entertainment',
    phrases: `
      vinyle, album, loto, euromillions, jeu à gratter, paris sportifs, bd, manga, magazine,
      loisirs, place de ciné, place de concert`,
  },
  {
    category: 'entertainment',
    markers: ['generic'],
    phrases: 'billet, place, entrée, ticket, sortie',
  },
  {
    category: 'subscriptions',
    phrases: `
      streaming, stockage, cloud, logiciel, nom de domaine, hébergement web, antivirus, canal`,
  },
  {
    category: 'subscriptions',
    markers: ['generic'],
    phrases: 'abonnement, abo, appli, application, premium',
  },
  { category: 'flights', phrases: "vol, avion, billet d'avion, bagage en soute, bagage" },
  {
    category: 'lodging',
    markers: ['venue'],
    phrases: `
      hôtel, auberge, auberge de jeunesse, gîte, chambre d'hôtes, camping, chalet, refuge`,
  },
  { category: 'lodging', phrases: "hébergement, nuit d'hôtel, nuitée, booking" },
  {
    category: 'travel',
    phrases: `
      location de voiture, voiture de location, croisière, passeport, souvenir, excursion,
      visite guidée, taxe de séjour`,
  },
  {
    category: 'travel',
    markers: ['generic'],
    phrases: 'voyage, vacances, séjour, week-end, weekend, location',
  },
  {
    category: 'education',
    phrases: `
      frais de scolarité, frais d'inscription, scolarité, manuel, livre, livre de poche, bouquin,
      roman, ebook, librairie, formation, cours en ligne, atelier, stage, séminaire,
      certification, cours particulier, cours d'anglais, cours d'espagnol, cours de langue,
      cours de piano, cours de guitare, cours de maths, auto-école, leçon de conduite,
      heure de conduite, permis, code de la route, soutien scolaire, cvec, dictionnaire`,
  },
  { category: 'education', markers: ['generic', 'provider'], phrases: 'prof, professeur' },
  {
    category: 'education',
    markers: ['generic'],
    phrases: 'cours, leçon, école, fac, université, examen',
  },
  {
    category: 'personal_care',
    phrases: `
      coupe, coupe de cheveux, cheveux, coloration, couleur, balayage, brushing, barbe, manucure,
      pédicure, ongles, épilation, sourcils, soin du visage, soin visage, massage, maquillage,
      cosmétique, mascara, rouge à lèvres, fond de teint, vernis, crème, crème hydratante, sérum,
      démaquillant, crème solaire, shampoing, shampooing, gel douche, savon, déodorant, déo,
      dentifrice, brosse à dents, rasoir, parfum, tampons, serviettes hygiéniques, tatouage,
      piercing, produits de beauté, coiffure`,
  },
  {
    category: 'personal_care',
    markers: ['provider'],
    phrases: 'coiffeur, coiffeuse, barbier, esthéticienne, masseur, masseuse',
  },
  {
    category: 'personal_care',
    markers: ['venue'],
    phrases: 'salon de coiffure, institut, spa, hammam, sauna, onglerie',
  },
  {
    category: 'gifts',
    markers: ['dominant'],
    phrases: `
      cadeau, kdo, carte cadeau, don, donation, cagnotte, association caritative,
      œuvre caritative, secret santa, carte d'anniversaire, carte de vœux, liste de mariage,
      pot de départ, calendrier des pompiers, quête`,
  },
  { category: 'gifts', phrases: 'fleurs, bouquet, roses, fleuriste, sdf, asso, association' },
  {
    category: 'gifts',
    markers: ['generic'],
    phrases: `
      anniversaire, anniv, noël, mariage, naissance, crémaillère, baptême, fête des mères,
      fête des pères`,
  },
  {
    category: 'children',
    phrases: `
      crèche, garderie, garde d'enfants, baby-sitting, babysitting, couches, lingettes,
      lait infantile, lait en poudre, petits pots, poussette, siège auto, jouet, poupée, peluche,
      doudou, fournitures scolaires, fournitures, cartable, sortie scolaire, voyage scolaire,
      cantine des enfants, cantine scolaire, cantine de l'école, centre de loisirs, centre aéré,
      périscolaire, colonie, colo, argent de poche, biberon, tétine, pension alimentaire,
      photo de classe`,
  },
  {
    category: 'children',
    markers: ['provider'],
    phrases: 'nounou, baby-sitter, babysitter, assistante maternelle, nourrice',
  },
  { category: 'children', markers: ['generic'], phrases: 'enfant, bébé, gosse, gamin' },
  {
    category: 'pets',
    markers: ['dominant'],
    phrases: `
      croquettes, pâtée, litière, arbre à chat, toilettage, animalerie, antipuces, anti-puces,
      vermifuge, pension pour chien, griffoir, pour le chat, pour le chien, pour mon chat,
      pour mon chien, du chat, du chien`,
  },
  {
    category: 'pets',
    markers: ['dominant', 'provider'],
    phrases: 'vétérinaire, véto, toiletteur, pet-sitter, dog-sitter',
  },
  {
    category: 'pets',
    markers: ['generic'],
    phrases: 'chat, chien, chiot, chaton, chienne, chatte, lapin, hamster, toutou, minou',
  },
  {
    category: 'tax_payment',
    markers: ['dominant'],
    phrases: `
      impôt, taxe, taxe foncière, taxe d'habitation, impôt sur le revenu, tva, cfe, fisc,
      carte grise, timbre fiscal, droits de douane, cotisations sociales`,
  },
  {
    category: 'fees',
    markers: ['dominant'],
    phrases: `
      amende, pv, contravention, prune, contredanse, pénalité, majoration, agios,
      frais bancaires, frais de banque, frais de découvert, frais de tenue de compte,
      frais de dossier, frais de retard, frais de retrait, frais de change, frais d'annulation,
      cotisation carte, cotisation cb, commission d'intervention, fourrière, notaire,
      excès de vitesse, fps`,
  },
  { category: 'fees', markers: ['generic'], phrases: 'frais, commission, cotisation' },
  {
    category: 'other_expense',
    phrases: `
      pressing, laverie, timbre, colis, frais de port, recommandé, cigarettes, clopes, tabac,
      vapoteuse, e-liquide, photocopies, impression, double de clés, retouche, photomaton,
      divers`,
  },
  {
    category: 'other_expense',
    markers: ['provider'],
    phrases: 'cordonnier, couturière, avocat, comptable',
  },
  { category: 'fuel', markers: ['merchant'], phrases: 'chez total, station total' },
  { category: 'groceries', markers: ['merchant'], phrases: 'aldi' },
];
