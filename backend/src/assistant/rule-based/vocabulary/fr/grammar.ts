import type { WordGroup } from '../../lexicon/vocabulary.js';

export const FRENCH_GRAMMAR: WordGroup[] = [
  {
    markers: ['determiner'],
    phrases: `
      le, la, les, l', mon, ma, mes, ton, ta, tes, son, sa, ses, notre, nos, votre, vos, leur,
      leurs, ce, cet, cette, ces, quelques, plusieurs, un peu de, plein de, pas mal de, un autre,
      une autre`,
  },
  { markers: ['determiner', 'of'], phrases: "du, des, de la, de l'" },
  { number: 1, markers: ['determiner', 'indefinite'], phrases: 'un, une' },
  { markers: ['and'], phrases: 'et, ainsi que, pis, pi, et pis' },
  {
    markers: ['sequence'],
    phrases: `
      puis, et puis, ensuite, et ensuite, après ça, et après, donc, du coup, alors, parce que,
      parce qu', car, pcq, aussi, plus tard, sinon, quand, suivi de, suivie de, avant ça,
      et aussi, en plus, fait que, faque, fak, ça fait que, après quoi, là-dessus,
      dans la foulée`,
  },
  {
    markers: ['contrast'],
    phrases: `
      mais, par contre, pourtant, cependant, sauf que, en revanche, à la place, sauf, à part,
      hormis, excepté`,
  },
  { markers: ['with'], phrases: "avec, ac, av, avc, en compagnie de, en compagnie d'" },
  { markers: ['at'], phrases: 'chez, dans, en' },
  { markers: ['at', 'to'], phrases: 'au, aux' },
  { markers: ['at', 'clock', 'to'], phrases: 'à, a' },
  { markers: ['from'], phrases: "depuis le, de chez, de la part de, de la part d'" },
  { markers: ['for'], phrases: 'pour, pr' },
  { markers: ['of'], phrases: "de, d', d" },
  { markers: ['on'], phrases: 'sur' },
  {
    markers: ['circumstance'],
    phrases: `
      après, avant, pendant le, pendant la, près de, près du, devant, derrière, à côté de,
      à côté du, en sortant de, en sortant du, en rentrant de, en rentrant du, en allant à,
      en allant au, pour aller à, pour aller au, pour aller chez, pour rentrer de,
      pour rentrer du, jusqu'au, au retour de, au retour du, entre`,
  },
  { markers: ['self'], phrases: "je, j', j, on, nous, jme, je me, je m', on s', on se, moi" },
  {
    markers: ['past', 'self'],
    phrases: `
      j'ai, on a, nous avons, je me suis, jme suis, me suis, on s'est, j'avais, j'étais,
      on était, je l'ai, on l'a, je les ai, je lui ai, je leur ai, j'en ai, j'y suis, j'me suis`,
  },
  {
    markers: ['copula', 'self'],
    phrases: `
      je suis, jsuis, j'suis, chuis, chui, suis, on est, chu, chus, j'su, jsu, shui, jsui`,
  },
  { markers: ['self_object'], phrases: "me, m', m'a, m'ont, nous a, nous ont, me l'a" },
  { markers: ['other_subject'], phrases: "il, elle, ils, elles, lui, eux, quelqu'un, qui" },
  { markers: ['copula', 'present'], phrases: "est, c'est, sont, il y a du, il y a des" },
  { markers: ['copula', 'past'], phrases: "était, c'était, étaient, c'etait" },
  {
    markers: ['negation'],
    phrases: `
      pas, jamais, rien, aucun, aucune, ni, zéro, annulé, annulée, raté, loupé, zappé, séché,
      oublié de, oublié d', flemme de, flemme d', la flemme, refusé de, évité, résisté,
      renoncé à, reporté, décalé, sauté, esquivé, arrêté de, abandonné, impossible de, pas pu,
      pantoute, nada, que dalle, walou, pô`,
  },
  {
    markers: ['plan'],
    phrases: `
      vais, va, vont, allons, jvais, j'vais, comptons, prévois, prévu, prévue, prévoit, envisage,
      pense à, pense, songe à, hésite, j'hésite, faut, faudra, faudrait, il faut, faut que, dois,
      doit, devrais, devrait, devais, devra, devrai, va falloir, à payer, à régler, à acheter,
      à prévoir, à faire, penser à, rappelle-moi, rappel, ne pas oublier, pas oublier, peut-être,
      ptet, si, s'il, bientôt, un jour, failli, sur le point de, voulais, aurais, aurait,
      j'aurais, serait, sera, serai, ferai, fera, irai, ira, paierai, payerai, achèterai,
      prendrai, coûtera, coûterait, recevrai, toucherai, passera, attendra, attendront,
      j'attends, espère, j'espère, rêve de, rêve d', rêvé, envie de, envie d', tenté, tentée,
      me tente, pourrais, pourrait, hâte de, hâte d', besoin de, besoin d', économise pour,
      promis, en attente, censé, censée, projet de, essayé de, essayé d', tenté de, comptais,
      pensais, hésité, hésitais, devait, prochainement, dès que, il faudra, il faudrait, à venir,
      dans ma liste, dans mon panier, projette, me tâte, à rembourser, à renouveler, à réserver,
      à commander, échéance, reste à payer, sans doute, coûteront, augmentera, achèterais,
      prendrais, paierais, irais, ferais, devrons, devront, viendra, arrivera, tombera, débitera,
      prélèvera, verra, verrai, pourrai, pourra, aurai, aura, courrai, offrirai, j'allais,
      allais, j'voulais, voulait, lorgne, zieute, louche sur, ça me tenterait, me tenterait,
      ça me dirait, j'ai envie, ai envie, grave envie, chaud pour, faudra que, va y avoir,
      suis supposé, supposé, à voir si, inchallah, incha allah, si dieu veut, quand j'aurai,
      dès que possible, manqué d', à deux doigts de, à deux doigts d', passé proche d',
      passé proche de, allait, allaient, devaient, aurait dû, aurait pu`,
  },
  {
    markers: ['intention', 'plan'],
    phrases: `
      veux, voudrais, aimerais, j'aimerais, objectif, mon but, souhaite, vise, essaie de,
      essaye de, résolution, me fixe`,
  },
  {
    markers: ['habit'],
    phrases: `
      d'habitude, habituellement, généralement, en général, souvent, régulièrement, parfois,
      toujours, le week-end, en semaine`,
  },
  { markers: ['habit', 'per'], phrases: 'chaque, tous les, toutes les' },
  { markers: ['per'], phrases: 'par' },
  {
    markers: ['approximation'],
    phrases: `
      environ, à peu près, genre, presque, seulement, juste, que, dans les, pile, quasi,
      quasiment, près d', plus de, à peine, quand même, bons, bonnes, petits, petites`,
  },
  { markers: ['clock'], phrases: "vers, jusqu'à, dès" },
  { markers: ['since'], phrases: 'depuis' },
  { markers: ['ago'], phrases: "il y a, y a, ya, y'a, il ya" },
  { markers: ['last'], phrases: 'dernier, dernière, passée, passé' },
  { markers: ['next'], phrases: 'prochain, prochaine, qui vient' },
  {
    markers: ['reference'],
    phrases: `
      ça, ca, cela, ceci, le dernier, la dernière, la dernière entrée, la dépense, dépense,
      opération`,
  },
  {
    markers: ['greeting'],
    phrases: `
      salut, bonjour, bonsoir, coucou, cc, slt, bjr, wesh, ça va, comment ça va, comment vas-tu,
      tu vas bien, bonne nuit, à demain, à plus, a+, au revoir, à bientôt, à plus tard, t'es là,
      re, ciao, bisous`,
  },
  {
    markers: ['thanks'],
    phrases: `
      merci, merci beaucoup, merci bien, mci, c'est tout, ce sera tout,
      c'est tout pour aujourd'hui, rien d'autre, super merci, parfait merci, top merci,
      nickel merci, merci bonne soirée, merci bonne journée, bonne soirée à toi, c'est noté,
      ça marche`,
  },
  {
    markers: ['help'],
    phrases: `
      aide, aide-moi, que sais-tu faire, tu sais faire quoi, tu fais quoi, comment ça marche,
      qui es-tu, que peux-tu faire, tu peux faire quoi`,
  },
  {
    markers: ['correction'],
    phrases: `
      en fait, enfait, pardon, oups, désolé, désolée, je voulais dire, erreur, je me suis trompé,
      je me suis trompée, corrige, correction, rectification, modifie, change, mets, mets plutôt,
      remplace par, non c'était, plutôt, attends`,
  },
  {
    markers: ['deletion'],
    phrases: `
      supprime, supprimer, efface, effacer, annule ça, annuler, enlève, retire ça, oublie ça,
      oublie, laisse tomber, ignore ça`,
  },
  {
    markers: ['filler'],
    phrases: `
      euh, bah, ben, bon, bref, voilà, enfin, ouais, oui, non, ok, d'accord, mdr, ptdr, lol, ouf,
      aïe, hein, quoi, franchement, honnêtement, finalement, au fait, stp, svp, s'il te plaît,
      bilan, bilan du jour, bilan de la journée, résumé, résumé du jour, récap, récap du jour,
      note, ajoute, oublié de noter, oublié de dire, oublié de mettre, oublié d'ajouter,
      oublié d'indiquer, oublié de te dire, oublié de rentrer, oublié de saisir, pas noté,
      j'oubliais, j'allais oublier, failli oublier, pour info, ça pique, ça fait mal, pas mal,
      pas donné, pas cher, pas chère, pas grave, pas pu résister, pas résisté, pas pu m'empêcher,
      rien que ça, de rien, comme d'habitude, comme d'hab, comme prévu, comme toujours,
      comme chaque, pour une fois, dans l'ensemble, pour aujourd'hui, n'importe quoi, je crois,
      je pense, sans surprise, sans regret, coudonc, tsé, ben là, ayoye, tabarnak, câline,
      mautadit, allez, wallah, jpp, oklm, askip, tkt, ma foi, dis donc, pardi, hélas, pfff, pff,
      punaise, mince, zut, oh là là, quelle journée, hamdoulah, hamdoullah, deh`,
  },
  {
    phrases: `
      qu', où, dont, comme, ne, n', y, se, s', te, t', tu, vous, c', ai, as, ont, avait, avoir,
      être, été, eu, très, bien sûr, assez, un peu, peu, vraiment, tellement, hyper, grave,
      vachement, plus, tout, toute, tous, toutes, même, encore, déjà, maintenant, là, ici,
      pendant, durant, direct, directement, tôt, tard, vite, ensemble, seul, seule, tout seul,
      toute seule, nouveau, nouvelle, nouveaux, nouvelles, nouvel, petit, petite, ptit, grand,
      grande, gros, grosse, vieux, vieille, ancien, ancienne, autre, autres, truc, trucs, chose,
      choses, en ligne, à la maison, chez moi, en rentrant, au retour, du tout, beaucoup, coin,
      sale, main, fin, fine, or, but, sous, contre, du jour, toute la journée, toute la matinée,
      toute la nuit, tout l'après-midi, sens, sent, part, chair, pour aller, propre, dur, bout,
      fond, hâte, lent, sort, tour, mine, sans, icitte, full, pas pire, tantôt, asteure, de ouf,
      vla, tsais, fort, bcp, tjs, tjrs, qq, qqs, ds, pdt, tt, ms, mtn, vrmt`,
  },
  { markers: ['or'], phrases: 'ou' },
  {
    markers: ['plan', 'self'],
    phrases: "je compte, on compte, j'compte, m'en vais, j'm'en vais, jvas, j'vas, je vas",
  },
  { markers: ['excess'], phrases: "trop, trop de, trop d'" },
  {
    markers: ['reminiscence'],
    phrases: `
      de mon temps, à mon époque, à l'époque, dans le temps, autrefois, jadis,
      quand j'étais petit, quand j'étais petite, quand j'étais jeune, quand j'étais gamin,
      dans ma jeunesse, je me souviens, je me rappelle, coûtait, coûtaient, valaient,
      avant l'euro, dans les années, j'ai rêvé, dans mon rêve, aux infos, il paraît que,
      j'ai lu que, j'ai entendu que, et si`,
  },
  {
    markers: ['adjective'],
    phrases: `
      nouveau, nouveaux, nouvelle, nouvelles, petit, petite, grand, grande, grands, grandes,
      gros, grosse, grosses, beaux, belles, autres`,
  },
];
