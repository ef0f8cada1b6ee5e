import type { WordGroup } from '../../lexicon/vocabulary.js';

export const FRENCH_JOURNAL: WordGroup[] = [
  {
    activityKey: 'run',
    phrases: `
      course à pied, footing, jogging, running, run, courir, trail, fractionné, marathon, semi,
      semi-marathon, sortie longue, tapis de course`,
  },
  { activityKey: 'run', markers: ['past'], phrases: 'couru, trottiné' },
  { activityKey: 'run', markers: ['pastime'], phrases: 'course' },
  {
    activityKey: 'walk',
    phrases: `
      marche, marcher, de marche, marche à pied, marche rapide, marche nordique, balade, ballade,
      promenade, rando, randonnée, trek, marché, pris une marche, marche santé, raquette à neige,
      tour du quartier, tour du pâté de maisons`,
  },
  {
    activityKey: 'walk',
    markers: ['past'],
    phrases: `
      baladé, promené, randonné, ai marché, a marché, avons marché, beaucoup marché, bien marché,
      flâné, sorti le chien`,
  },
  { activityKey: 'walk', markers: ['past', 'self'], phrases: "j'ai marché, on a marché" },
  { activityKey: 'walk', markers: ['pastime'], phrases: 'à pied' },
  {
    activityKey: 'cycle',
    phrases: 'vélo, vtt, cyclisme, bicyclette, home trainer, vélotaf, sortie vélo, gravel',
  },
  { activityKey: 'cycle', markers: ['past'], phrases: 'pédalé' },
  { activityKey: 'cycle', markers: ['past', 'pastime'], phrases: 'roulé' },
  { activityKey: 'cycle', category: 'fitness', phrases: 'spinning, rpm, aquabike' },
  {
    activityKey: 'swim',
    category: 'fitness',
    phrases: 'natation, piscine, nage, nager, aquagym, baignade, crawl, brasse',
  },
  { activityKey: 'swim', category: 'fitness', markers: ['past'], phrases: 'nagé, baigné' },
  {
    activityKey: 'gym',
    category: 'fitness',
    phrases: `
      muscu, musculation, salle de sport, à la salle, la salle, séance de sport, sport, gym,
      fitness, crossfit, hiit, cardio, renfo, renforcement, entraînement, rameur, elliptique,
      vélo elliptique, pompes, abdos, tractions, squats, gainage, circuit training, body pump,
      séance jambes`,
  },
  { activityKey: 'gym', category: 'fitness', markers: ['past'], phrases: 'entraîné' },
  {
    activityKey: 'yoga',
    category: 'fitness',
    phrases: 'yoga, pilates, étirements, stretching, tai-chi, qi gong',
  },
  { activityKey: 'read', phrases: 'lecture, lire, bouquiner' },
  {
    activityKey: 'read',
    markers: ['past'],
    phrases: `
      lu, relu, bouquiné, fini mon livre, fini mon roman, terminé mon livre, terminé mon roman`,
  },
  {
    activityKey: 'meditate',
    phrases: `
      méditation, méditer, sophrologie, cohérence cardiaque, relaxation, pleine conscience`,
  },
  { activityKey: 'meditate', markers: ['past'], phrases: 'médité' },
  { activityKey: 'study', phrases: 'révisions, réviser, étudier' },
  { activityKey: 'study', markers: ['past'], phrases: 'révisé, étudié, potassé' },
  {
    activityKey: 'other',
    category: 'fitness',
    phrases: `
      tennis, squash, badminton, padel, ping-pong, tennis de table, golf, foot, football, futsal,
      five, basket, volley, hand, handball, rugby, hockey, escalade, grimpe, bloc, boxe, judo,
      karaté, escrime, ski, ski de fond, snowboard, snow, patinage, patin, roller, skate, surf,
      kayak, canoë, paddle, aviron, voile, plongée, équitation, danse, zumba, salsa, gymnastique,
      corde à sauter, tir à l'arc, pétanque, krav maga, marche aquatique, longe-côte, raquettes,
      luge, lutte, mma, taekwondo, aïkido, athlétisme, athlé, hip-hop, pole dance, tango, rock,
      bachata, gym douce, trampoline, wakeboard, kitesurf, planche à voile, via ferrata,
      ski alpin, ski de rando, peau de phoque, curling, ringuette, balle molle, soccer,
      dek hockey, unihockey, spikeball, street workout, maracana, triathlon, glissade`,
  },
  {
    activityKey: 'other',
    markers: ['past'],
    phrases: `
      grimpé, boxé, skié, patiné, surfé, ramé, dansé, pratiqué, répété, peint, dessiné, tricoté,
      cousu, jardiné, bricolé, chanté, codé, joué, pêché, pelleté, tondu, bêché, désherbé,
      taillé la haie`,
  },
  {
    activityKey: 'other',
    phrases: `
      peinture, dessin, aquarelle, tricot, crochet, couture, poterie, jardinage, bénévolat,
      chant, chorale, échecs, répétition, répète, solfège, broderie, calligraphie, scrabble,
      belote, tarot, bridge, mots fléchés, potager, désherbage, modélisme, impro, sculpture,
      généalogie, cueillette, coloriage`,
  },
  {
    activityKey: 'other',
    markers: ['pastime'],
    phrases: `
      guitare, piano, violon, ukulélé, violoncelle, flûte, saxo, écriture, écrit, mots croisés,
      sudoku, podcast, série, documentaire, ménage, rangement, anglais, espagnol, allemand,
      musique, photo, pêche`,
  },
  {
    markers: ['past', 'perform'],
    phrases: `
      allé, fait, regardé, maté, assisté, visité, vu, écouté, fini, terminé, découvert`,
  },
  { markers: ['perform'], phrases: 'séance, session, partie' },
  {
    markers: ['past'],
    phrases: `
      passé, parti, resté, venu, venue, réveillé, levé, dit, oublié, cassé, commencé, rangé,
      nettoyé, travaillé, bossé, conduit, appris, réussi, installé, signé, posé, fêté, bouclé,
      raccompagné, couru après, ça a marché, dû, perdu`,
  },
  {
    phrases: `
      boulot, taf, travail, réunion, maison, aéroport, gare, parc, plage, bibliothèque, ville,
      centre-ville, météo, pluie, neige, temps, argent, promo, soldé, rdv, rendez-vous, journée,
      départ, lit, panne, entretien, dossier, projet, forêt, mer, montagne, bord, bonne, belle,
      compris, technicien, au courant, en cours, sécu, la sécu, cpam, ameli, relâche, boxing day,
      dent de lait, cour, garde de nuit, de garde, nuit de garde, salon, cuisine, chambre d'amis,
      balcon, appartement, standup, daily, deadline`,
  },
  {
    markers: ['eat', 'past'],
    phrases: `
      mangé, bouffé, bu, cuisiné, grignoté, dégusté, avalé, dévoré, siroté, mijoté, réchauffé,
      englouti, picolé`,
  },
  {
    category: 'restaurant',
    markers: ['eat', 'meal', 'past'],
    phrases: 'déjeuné, dîné, soupé, brunché, petit-déjeuné, pique-niqué',
  },
  { markers: ['eat'], phrases: 'fait maison, batch cooking' },
  {
    markers: ['meet', 'past'],
    phrases: `
      traîné avec, papoté, passé du temps, passé la journée, passé la soirée, passé l'après-midi,
      passé l'aprem, passé la matinée, fait la fête, reçu des amis, jasé, placoté, veillé,
      bavardé, taillé une bavette, refait le monde, chillé avec, posé avec, causé avec, trinqué`,
  },
  {
    markers: ['meet'],
    phrases: `
      soirée, fête, teuf, retrouvailles, rencard, date, repas de famille, en famille, entre amis,
      entre potes, entre copines, entre copains, entre collègues, entre filles, en amoureux,
      crémaillère, pot de départ, visio, facetime, coup de fil, soirée jeux, cousinade, 5 à 7,
      cinq à sept, party, party de bureau, veillée, réveillon, souper de famille, guindaille,
      verrée, jasette, club des aînés, repas des anciens, thé dansant`,
  },
  {
    markers: ['encounter', 'past'],
    phrases: `
      vu, vue, revu, rencontré, retrouvé, croisé, rejoint, appelé, téléphoné, parlé, discuté,
      invité, rendu visite, passé voir, allé voir, aidé, hébergé, accueilli, gardé, tombé sur,
      venu, venue, eu au téléphone, passé à la maison, passé me voir, passé nous voir,
      venu me voir, venu dîner, venu manger, venu déjeuner, venus, venues, passé chez,
      passé dire bonjour, dormi chez, fêté, capté, checké, squatté chez`,
  },
  {
    markers: ['encounter'],
    phrases: 'voir, visite, appel, coup de téléphone, appel de, visite de',
  },
  {
    markers: ['relative'],
    phrases: `
      maman, mère, papa, père, parent, daron, daronne, sœur, frangine, frère, frangin, fils,
      fille, enfant, femme, mari, époux, épouse, conjoint, conjointe, compagnon, compagne,
      copain, copine, chéri, chérie, mec, meuf, fiancé, mamie, mamy, mémé, grand-mère, papi,
      papy, pépé, grand-père, grands-parents, petit-fils, petite-fille, petits-enfants, tante,
      tata, tatie, oncle, tonton, cousin, cousine, nièce, neveu, belle-mère, beau-père,
      belle-sœur, beau-frère, beaux-parents, belle-famille, marraine, parrain, filleul, filleule,
      famille, ami, amie, pote, meilleur ami, meilleure amie, coloc, colocataire, voisin,
      voisine, collègue, camarade, patron, patronne, chef, boss, équipe, mon ex, la bande,
      petits enfants, arrière-petit-fils, gendre, belle-fille, bru, demi-frère, demi-sœur,
      jumeau, jumelle, fiston, gamine, loulous, les petits, les gosses, les filles, les gars,
      les copains, binôme, bestie, reuf, reus, sœurette, mamé, mamou, papou, chum, matante,
      mononcle, grand-maman, grand-papa, p'tits, ptits, les ptits, la petite, le petit, ma puce,
      flos, ti-cul, bonne-maman, bon-papa, bobonne, mon homme, mif, la mif, miff, poto, frérot,
      sista, darons, ma go, mon gars, tantie, le vieux, la vieille, aîné, aînée, cadet, cadette,
      ado, apprenti, associé, associée, beauf, ma blonde, madame, monsieur, mme, curé, employeur,
      hôte, hôtesse, stagiaire, cofondateur`,
  },
  {
    markers: ['past', 'sleep'],
    phrases: `
      dormi, endormi, pioncé, roupillé, couché, pas dormi, mal dormi, pas fermé l'œil,
      pas bien dormi, rien dormi`,
  },
  {
    markers: ['sleep'],
    phrases: `
      sommeil, sieste, dodo, nuit blanche, grasse mat, grasse matinée, nuit de, mauvaise nuit,
      bonne nuit de, nuit courte`,
  },
  {
    markers: ['symptom'],
    phrases: `
      migraine, fièvre, fiévreux, fiévreuse, toux, tousse, rhume, enrhumé, grippe, grippé, covid,
      angine, bronchite, sinusite, otite, gastro, nausée, vomi, diarrhée, constipé, vertige,
      crampe, courbature, courbaturé, mes règles, règles douloureuses, ballonné,
      brûlures d'estomac, allergie, eczéma, asthme, nez bouché, nez qui coule, frissons, malade,
      patraque, barbouillé, la crève, gueule de bois, insomnie, entorse, foulé, tendinite,
      blessé, blessure, lumbago, sciatique, torticolis, coup de soleil, intoxication, infection,
      crise d'angoisse, tension, glycémie, pesée, pèse, poids, mal de tête, mal de dos,
      mal de gorge, mal de ventre, mal de crâne, mal de dents, maux, mal au, mal à la, mal aux,
      mal à l', mal partout, douleur, malaise, dos bloqué, dos en compote, palpitations,
      de fièvre, de tension, rhino, rhinopharyngite, laryngite, conjonctivite, cystite, aphte,
      acouphènes, indigestion, remontées acides, reflux, arthrose, rhumatismes, crise de foie,
      essoufflé, étourdi, tête qui tourne, nez pris, gorge qui gratte, gorge en feu,
      extinction de voix, aphone, pris froid, attrapé froid, chopé la crève, bouffées de chaleur,
      contracture, claquage, élongation, hématome, brûlure, boutons, urticaire, démangeaisons,
      cholestérol, pouls, température, céphalée, mal de bide, mal au bide, nauséeux, nauséeuse,
      règles, mal de cœur, mal au cœur, grippette, pogné un rhume, pogné la grippe, morve,
      toussote, file pas, feel pas, magané, maganée, palu, paludisme, tourista, turista,
      tour de reins, dos en vrac, cheville tordue, ampoules aux pieds, périostite, point de côté,
      la chiasse, mal aux cheveux, tournis, fébrile, souffrant, souffrante, chute, vertiges,
      aigreurs, lourdeurs, ballonnements, nausées, étourdissements, raideur, engourdissement,
      fourmillements`,
  },
  {
    markers: ['ache'],
    phrases: `
      fait mal, me fait mal, douloureux, douloureuse, bloqué, coincé, enflé, gonflé, tordu,
      qui gratte, en vrac, me lance, souffrir, fait souffrir, me gêne, me tire, me brûle, raide,
      endolori, en feu, en compote, me tue, fait des siennes, se réveille, sensible, irrité,
      irritée, douloureuses, lancinant`,
  },
  {
    markers: ['body_part'],
    phrases: `
      tête, crâne, dos, cou, nuque, épaule, genou, cheville, poignet, hanche, jambe, pied,
      ventre, estomac, gorge, dent, oreille, yeux, bras, coude, mollet, articulation, orteil,
      doigt, talon, cuisse, côte, lombaires, cervicales, reins, bide, nez, main, œil`,
  },
  {
    markers: ['feel'],
    phrases: 'me sens, me sentais, senti, sentie, humeur, moral, mentalement, ressenti',
  },
  {
    markers: ['feel', 'self'],
    phrases: 'je me sens, je me sentais, je me suis senti, je me suis sentie',
  },
  {
    mood: 5,
    phrases: `
      aux anges, ravi, ravie, euphorique, sur un nuage, sur un petit nuage, trop content,
      trop contente, trop heureux, trop heureuse, super content, super contente, super journée,
      excellente journée, journée parfaite, journée géniale, meilleure journée, comblé, au top,
      fou de joie, folle de joie, que du bonheur, journée de rêve`,
  },
  {
    mood: 4,
    phrases: `
      content, contente, heureux, heureuse, joyeux, joyeuse, serein, sereine, détendu, détendue,
      apaisé, calme, zen, soulagé, fier, fière, motivé, reconnaissant, reconnaissante, confiant,
      confiante, optimiste, enthousiaste, excité, satisfait, satisfaite, épanoui, épanouie,
      reposé, en forme, pleine forme, la pêche, la patate, la forme, bonne humeur, bonne journée,
      belle journée, chouette journée, journée productive, bon moral, le moral, plein d'énergie,
      pleine d'énergie, inspiré, amoureux, amoureuse, de bonne humeur, bien dans ma peau, joie,
      ça va mieux, de bon poil, guilleret, gai, gaie, radieux, radieuse, enchanté, requinqué,
      ressourcé, reboosté, rassuré, comblée, de belle humeur, en joie, pêchue, la banane, happy,
      aux oiseaux, pétant le feu, pète le feu, tiguidou, enjaillé, enjaillée,
      bien dans mes baskets, le cœur léger, paisible, rasséréné, heureux comme tout,
      gonflé à bloc, gonflée à bloc, d'attaque, sourire aux lèvres, bonheur, sérénité, gratitude,
      fierté, soulagement, entrain`,
  },
  {
    mood: 3,
    phrases: `
      bof, mouais, moyen, fatigué, fatigue, crevé, ennuyé, ennui, nostalgique, mitigé, blasé,
      vaseux, vaseuse, dans le brouillard, naze, ko, hs, ému, émue, comme ci comme ça, mou,
      molle, raplapla, lessivé, pas motivé`,
  },
  {
    mood: 2,
    phrases: `
      triste, tristesse, malheureux, malheureuse, anxieux, anxieuse, anxiété, angoissé, angoisse,
      stressé, stress, stressante, inquiet, inquiète, nerveux, nerveuse, débordé, submergé,
      frustré, agacé, énervé, irrité, irritable, grognon, en colère, vénère, saoulé, soûlé,
      contrarié, déçu, déçue, dégoûté, deg, épuisé, vidé, à cran, à plat, à bout, tendu, tendue,
      démotivé, découragé, morose, maussade, mélancolique, cafard, le blues, le seum, marre,
      ras le bol, pleuré, mauvaise humeur, mauvaise journée, sale journée, journée difficile,
      dure journée, journée pourrie, pas le moral, pas trop le moral, moral à zéro,
      moral dans les chaussettes, moral en berne, coup de mou, coup de blues, pas en forme,
      pas la forme, pas bien, ça va pas, pas top, pas dans mon assiette, sur les nerfs, solitude,
      honte, culpabilise, peur, déprimé, déprime, j'en peux plus, saoulée, gavé, gavée, flippé,
      flippe, paniqué, stresse, sous pression, sous l'eau, au bord des larmes, le cafard,
      pas le cœur, chagrin, peiné, vexé, ronchon, râleur, bougon, grincheux, aigri, éreinté,
      exténué, sur les rotules, explosé de fatigue, tanné, tannée, écœuré, écœurée, à boutte,
      en maudit, en beau maudit, fâché, fâchée, pompé, marabout, les bleus, le motton, brûlé,
      brûlée, rincé, rincée, au bout, en bad, en pls, seum, soulé, vnr, dégouté, chafouin,
      tristounet, tristounette, esseulé, esseulée, le bourdon, soucieux, soucieuse, tracassé,
      préoccupé, chagriné, lasse, plein le dos, ma claque, pas jojo, broie du noir,
      mal dans ma peau, à fleur de peau, vague à l'âme, spleen, mélancolie, morosité, lassitude,
      inquiétude, colère, déception, le cœur gros, le cœur lourd`,
  },
  {
    mood: 1,
    phrases: `
      désespéré, effondré, anéanti, dévasté, furieux, furieuse, au fond du trou,
      au bout du rouleau, au bout de ma vie, pire journée, journée horrible, journée de merde,
      journée catastrophique, cœur brisé, burn-out`,
  },
  {
    mood: 5,
    markers: ['evaluation'],
    phrases: 'génial, super bien, merveilleusement, excellent, excellente, incroyable, top',
  },
  {
    mood: 4,
    markers: ['evaluation'],
    phrases: `
      bien, mieux, super, léger, légère, positif, positive, tranquille, cool, libre, productif,
      productive`,
  },
  { mood: 3, markers: ['evaluation'], phrases: 'bizarre, neutre, correct, vide' },
  {
    mood: 2,
    markers: ['evaluation'],
    phrases: `
      mal, bas, nul, nulle, perdu, perdue, seul, seule, lourd, coupable, mauvais, mauvaise, mort,
      morte, dead, éclaté, cuit, cuite`,
  },
  { mood: 1, markers: ['evaluation'], phrases: 'horrible, affreux, très mal, minable' },
  { activityKey: 'study', markers: ['pastime'], phrases: 'devoirs' },
  { markers: ['escort', 'past'], phrases: 'emmené, accompagné, amené' },
  { markers: ['employer'], phrases: 'patron, patronne, chef, boss, employeur' },
  {
    markers: ['child'],
    phrases: `
      fils, fille, enfant, petit-fils, petite-fille, petits-enfants, petits enfants,
      arrière-petit-fils, neveu, nièce, filleul, filleule, la petite, le petit, les petits,
      p'tits, ptits, les ptits, fiston, gamine, loulous, les gosses, ma puce, flos, aîné, aînée,
      cadet, cadette, ado`,
  },
  { activityKey: 'gym', markers: ['pastime'], phrases: 'salle' },
  {
    markers: ['label', 'symptom'],
    phrases: 'balance affiche, balance indique, balance dit, sur la balance',
  },
  { activityKey: 'swim', phrases: 'longueurs' },
  { activityKey: 'read', markers: ['pastime'], phrases: 'livre audio' },
];
