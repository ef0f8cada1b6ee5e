import type { MemoryVocabulary } from './memory-vocabulary.js';

const WEEKDAY = '(lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)';
const PARTICIPLE = `([a-z]*[a-z](?<!un|ec|anc|nt|ll|ur|tur|qu|habitud|envi|ag)e|pris|mis|fait|eu|vu|bu|lu|couru|recu|vendu|perdu|dormi|fini|offert|dit|ecrit|rendu|du|pu)`;

export const FRENCH_MEMORY_VOCABULARY: MemoryVocabulary = {
  languageMarkers: `
    je, j'ai, mon, ma, mes, notre, est, (?<![a-z].)(le|la), (le|la) ${WEEKDAY}, les, tous, chaque,
    une, du, des, au, pour, chez, avec, maintenant, habite`,
  rememberCommands: `
    (souviens|rappelle) toi( bien)?( que| qu'| de)?,
    (retiens|retenez|memorise)( bien)?( que| qu')?, (note|notez|sache)( bien)? (que|qu'),
    n'oublie pas (que|qu'), garde en (tete|memoire)( que| qu')?, a retenir,
    (tu peux|peux tu) (retenir|noter)( que| qu')?`,
  forgetCommands: `
    (oublie|oubliez)(?! de )( que| qu'| ce que j'ai dit sur)?, tu peux oublier( que| qu')?,
    (supprime|efface|retire|enleve) (la|ma|cette|le|mon) (note|souvenir|habitude)( sur| de| que)?`,
  openers: `
    en fait, finalement, au fait, bon, alors, ah, et, sinon, pour info, d'ailleurs, au final,
    tout compte fait, petite correction, mise a jour, changement( de (programme|plan))?,
    j'ai change( d'(avis|objectif|habitude|horaire)| de (jour|programme|plan)| mon objectif)?(?! [a-z]),
    je me suis trompee?, pardon, oups, erreur, je me corrige, rectification, non, bref, du coup,
    en vrai, tiens, wesh, ben, euh, (oublie( ca)?|laisse tomber)(?=[\\x2c])`,
  conjunctions: `et, mais, donc, qui`,
  firstPerson: `je, j(?='), nous, ^on, on (se|va|fait|mange|joue|part), moi`,
  thirdPerson: `il, elle, ils, elles`,
  stopWords: `
    le, la, les, l, un, une, des, du, de, d, au, aux, en, dans, sur, pour, par, avec, chez, vers,
    avant, apres, ici, mon, ma, mes, notre, nos, sa, ses, ce, cet, cette, c, ca, est, suis, ai, me,
    m, se, s, y, ne, n, pas, plus, moins, que, qu, ou, tres, bien, tout, tous, toutes, fois,
    jours?, semaines?, mois, ans?, annees?, heures?, h, deux, trois, quatre, cinq, dix, prochaine?,
    fin, objectifs?, but, petite?, peu, etre, avoir, cest`,
  fillers: `
    je, j, nous, chaque, toujours, souvent, jamais, habitude, general*, veux, voudrais, aimerais,
    compte, vise, essaie, envie, arrete, fini, reve, projet, rendu, cote, cible`,
  lightVerbs: `
    vais, va, aller, allons, fais, fait, faire, faisons, prends, prend, prendre, joue, jouer, bois,
    boire, mange, manger, achete, acheter, apprendre, apprends, regarde*, ecoute*, pratique*,
    appelle, vois, voir, commence*, passe, passer, seances?, cours (?=de), partir, mettre, mets,
    devenir`,

  pastEvents: `
    (j'ai|on a|nous avons|il a|elle a|m[\\x27]a|m'ont|nous a|je l'ai|ont) (pas |bien |enfin |encore |deja |trop |beaucoup )?${PARTICIPLE},
    (suis|est|sommes|sont) (alle|venu|passe|sorti|parti|rentre|arrive|reste|tombe)e?s?,
    (me suis|s'est) _, c'etait, j'etais, etait, coute, m[\\x27]a _,
    a (paye|achete|appele|offert|mis|fait|pris|dit|depense|donne|envoye|invite|rembourse),
    ^(paye|donne|offert|regle|achete|vu|couru|nage|dormi|lu|pris|fait|mange|bu (un|une|du|de|des)|recu|depense),
    comme (d'habitude|d'hab|toujours|tous les|chaque)`,
  lastingChanges: `
    (j'ai|on a|il a|elle a|a|ont) (enfin |finalement )?(commence|decide|change|demenage|emmenage|arrete|abandonne|remplace|decale|deplace|augmente|baisse|revu|repris|quitte|rejoint|laisse tomber|renonce|atteint|pris l'habitude|pris sa retraite|toujours (reve|voulu)|trouve un (travail|poste|boulot|job)|ete (diagnostique|embauche|mute|promu)e?|eu [0-9]+ ans),
    (me suis|s'est) (mise?|inscrite?|fixee?|promis|installee?|mariee?|convertie?),
    (suis|est) (passee? (a|au|aux|chez|de|du)|partie? (vivre|habiter|s'installer|travailler)),
    (me suis|s'est) (donnee?|trompee?|juree?|lancee?|reconvertie?),
    (j'ai|on a) (monte|releve|repousse|avance|double|reduit|ramene|modifie),
    est (rendue?|devenue?|mutee?), (est|suis|sont) nee?s?`,
  pastDays: `
    aujourd'hui, auj, hier, ce (matin|midi|soir), cet (apres midi|aprem), cette nuit,
    ${WEEKDAY} dernier, la semaine derniere, toute la journee`,
  nearFuture: `
    demain, tout a l'heure, ce week ?end, cette semaine, la semaine prochaine, bientot,
    (?<!(le|les) (_ et )?)${WEEKDAY}, (vient|arrive|passe) (diner|manger|ce|a la maison), me doit,
    est (la|malade|a la maison|en retard|fatiguee?|en route)$,
    envie (d'une?|de (dormir|pleurer|rien|manger|rentrer|vomir)),
    (veux|voudrais|aimerais) (bien |trop )?(un|une|des),
    (veux|voudrais|aimerais) (savoir|voir mes|connaitre|dormir$|rentrer|ajouter|noter|supprimer)`,
  weekdays: `${WEEKDAY}s?, week ?ends?`,
  timesOfDay: `matins?, apres midis?, soirs?, midis?, nuits?`,
  months: `
    janvier, fevrier, mars, avril, mai, juin, juillet, aout, septembre, octobre, novembre,
    decembre, printemps, ete, automne, hiver`,

  frequencies: `
    (tous|toutes|ts) les ([0-9]+ |deux |trois |quinze )?(jours|matins|midis|soirs|nuits|apres midis?|semaines|mois|ans|etes|hivers|week ?ends?|${WEEKDAY}s?),
    chaque, les ${WEEKDAY}s, les week ?ends, en semaine,
    toujours(?! (pas|rien|aussi|fatiguee?|crevee?|malade|faim|mal|en retard)(?![a-z])), tjrs, tjs,
    souvent, jamais, rarement, d'habitude, d'hab, habitudes?, habituellement, generalement,
    en general, regulierement, quotidiennement, systematiquement, au quotidien, religieusement,
    la plupart d*, (mon|ma|notre) (petite? )?(routine|rituel|tradition),
    (fois|jours|soirs|matins) par (jour|semaine|mois|an), par (jour|semaine)$, _ sur deux,
    tout le temps, sans faute, a tous les, aux deux (semaines|jours), hebdo*, des que je peux,
    d'ordinaire, de coutume, (premier|dernier) _ du mois, tlj, fois (la|le) (semaine|mois),
    coutume, j'ai pour (usage|regle), invariablement, habituee? (a|de), ordinairement,
    ^le ${WEEKDAY} c'est`,
  weakFrequencies: `
    (le|les) ${WEEKDAY}s?(?! (dernier|prochain|[0-9]+ [a-z][a-z][a-z])),
    (le|les) (week ?ends?|matins?|soirs?|midis?)(?! (dernier|prochain)),
    avant de (dormir|me coucher), apres le (travail|boulot|diner),
    au (travail|boulot|bureau) (a|en) _, parfois, l'(ete|hiver)`,
  preferences: `
    je prefere, (mon|ma) _ preferee?, ma passion,
    je suis (vegetarien|vegetalien|vegan|du matin|benevole)*,
    (j'habite|je vis|je travaille|je bosse) (a|en|chez|comme|dans),
    (j'adore|j'aime|je deteste) [a-z]*(er|ir|ire), je (joue|fais) (du|de la|au),
    je ne (mange|bois|fume) pas, je (teletravaille|collectionne), je me suis mise? (a|au)`,
  goalStatements: `
    objectifs?, (mon|notre|le|pour) (_ )?(but|reve|ambition|defi), (mon|notre|pour) projet,
    resolutions?, je vise, je reve d*, j'economise, j'epargne, on economise, nous economisons,
    (mets?|mettons) (_ )?(_ )?(_ )?de cote, je m'entraine pour,
    je (me )?prepare (pour|a|au|le (marathon|concours|permis|semi|toeic|bac)|un (marathon|semi|concours|trail|triathlon|examen)|mon (permis|premier)),
    je revise pour, j'apprends, (cette annee|l'an prochain|l'annee prochaine)[\\x2c]? (je|j'_|on),
    me suis (fixe|promis)e?, toujours (reve|voulu),
    (vais|dois) (_ )+(d'ici|avant (l'ete|noel|la fin|mes)|cette annee|l'annee prochaine|l'an prochain),
    (comme|pour) (but|defi|ambition), (le|l') ?(but|idee|defi|plan) (est|c'est),
    (ramasse|ramassons|garde|gardons|cotise|cotisons|amasse) (de l'|notre |mon |des |mes |nos )?(argent|sous|pour),
    (je|on|nous) (economise|epargne|epargnons|vise|visons|reve|s'entraine|se prepare|tontine),
    cagnotte pour, me suis juree?, mon (intention|souhait|plan|challenge), en tete d*,
    je bosse (pour|mon|ma), ^objectif,
    ^(_ )?(_ )?(reve|defi|projet|but|cible|ambition|mission|challenge)(?= ?:), (ma|nouvelle) cible`,
  intentions: `
    (je|on|nous) (veux|veut|voulons|voudrais|voudrait|souhaite|compte|prevois|projette|tente),
    (j'|on |nous )(aimerais|aimerait|aimerions|espere|essaie|essaye|envisage|ambitionne), envie d*,
    l'intention d*, decide d*, un jour (je|j|on), je (tiens|cherche) a,
    je (pense|songe a) [a-z]*(er|ir|re), determinee? a, je desire`,
  selfDescriptions: `
    je suis, j'ai, je prends, je souffre, je crois, je pratique, je porte, je vais, je vois,
    je prie, je fais, j'attends, j'utilise, ^(mon|ma|notre) (_ )+(est|c'est)`,
  passingStates: `
    malade, mal (a|au|aux|de), me sens, (la|une) migraine, douleurs?, deprimee?, angoissee?,
    anxieu*, fievre, rhume, grippe`,

  changeMarkers: `
    maintenant, mtn, desormais, dorenavant, a present, finalement, en fait, au final, actuellement,
    depuis peu, nouveau, nouvel, nouvelle, change*, demenage, emmenage, decale, deplace, augmente,
    baisse, revu, installee?, partie? (vivre|habiter), vient d*, a eu, astheure, rendue?s?,
    trompee?, pardon, oups, erreur, rectifi*, corrige, monte, releve, revois, repousse, avance,
    ramene, double, reduis, mutee?, depuis, devenue?, reconvertie?`,
  substitutionMarkers: `
    a la place, au lieu d*, plutot, remplace*, passee? (a|au|aux|de|du),
    change d'(avis|objectif|habitude), changement d*, oublie, laisse tomber`,
  routineChanges: `
    desormais, dorenavant,
    je (?!(suis|dois|peux|me sens|pars|rentre|vais (me )?[a-z]*(er|ir|re)) )(_ )+(maintenant|a la place)$,
    (maintenant|a la place) (je|j'|c'est)(?! (suis|dois|peux|me sens) ),
    suis passee? (du|de la) _ (a|au), suis passee? (au|a la) _ (maintenant|a la place),
    remplace (le|la|mon|ma) _ par, (decale|deplace|passe) (_ )?(_ )?(_ )?au ${WEEKDAY},
    c'est (maintenant |rendu )?le ${WEEKDAY}, objectif`,
  additionMarkers: `aussi, egalement, en plus, autre`,
  stopMarkers: `
    (ne|n') ?(_ )?_ plus,
    (je|on) (vais|fais|bois|mange|joue|cours|veux|va|fait|prends) plus(?! de| souvent| tot| tard),
    ^plus (le|les|de|a), (ai|a) (arrete|abandonne|renonce|laisse tomber|atteint mon objectif),
    (?<!on )a quitte, j'(arrete|abandonne), je laisse tomber,
    ^finie?s? (le|la|les)(?! (livre|travail|boulot|projet|journee|semaine|serie)), c'est fini,
    ^avant (je|j'|il|elle|c'etait)*, separes`,
  outdatedPhrases: `
    (au lieu|a la place) d(e|u|es|') ?_( _)?( _)?$, plutot qu(e |')_( _)?$,
    (au lieu|a la place) de [0-9]+,
    (et )?(non |pas |non pas |et plus )(le |les |a )?(${WEEKDAY}s?|[0-9]+)$,
    ^(pas|non) (a |chez |le )?_$,
    (?<=(passe|passee|demenage|decale|deplace|objectif) (_ )?(_ )?)(de|du) _( _)?(?= (a|au|pour) ),
    (?<=remplace )(le |la |mon |ma |l')?_( _)?( _)? par, (?<=quitte )_( _)?(?= pour )`,

  reasons: `
    (parce (que|qu'_)|pcq|a cause (de|du|des|d'_)|en raison (de|du|des|d'_)|vu que|car (je|j'ai|il|elle)|pour (soulager|soigner|calmer|traiter|reguler) (mon|ma|mes|son|sa|ses)) .+`,

  roles: `
    amie?s?, potes?, copains?, copines?, freres?, frangine?, soe?urs?, jumeau, jumelle, cousine?s?,
    tante, tata, oncle, tonton, nieces?, neveux?, fils, filles?, enfants?, bebe, ainee?, cadet*,
    parents, grands? (mere|pere|parents), mamie, papi, papy,
    (beau|belle|beaux|demi) (pere|mere|frere|soe?ur|fils|fille|parents), marraine, parrain,
    filleule?, collegues?, voisine?s?, camarade, associee?, cliente?, famille, chien, chienne,
    chat, chatte, chiot, binome, chum, blonde, gardienne, matante, mononcle, reuf, daronne?,
    darons?, besta, bestie, tantie, stagiaire, locataire, eleve, petite? (fils|fille), gendre, bru,
    [a-z]*[a-z][a-z][a-z](iste|icien|icienne), contremaitre, apprentie?, jardinier, plombier,
    concierge, aide menagere, femme de menage`,
  exclusiveRoles: `
    (mere|maman), (pere|papa),
    (femme|mari|epoux|epouse|conjointe?|compagnon|compagne|cherie?|mec|meuf|petite? amie?),
    (chef|cheffe|patron|patronne|responsable|directeur|directrice|superieure?),
    (proprietaire|proprio), (coloc|colocataire), (entraineur|entraineuse|moniteur|monitrice),
    (prof|professeure?), (medecin|generaliste), dentiste, (coiffeur|coiffeuse), comptable,
    avocate?, garagiste, nounou, (banquier|banquiere)`,
  possessives: `mon, ma, mes, notre, nos`,
  copulas: `est, c'est, sont, ce sont`,
  namingVerbs: `s'appelle*, se (nomme|prenomme), prenom est`,
  introductions: `
    (j'ai|on a|nous avons) (un|une|deux|trois|quatre|[0-9])(?! (_ )?(_ )?(avec|pour|chez) ),
    (je vis|j'habite|je travaille|je sors) avec, je suis mariee? (a|avec), voici,
    ^_[\\x2c] (un|une)`,
  traits: `
    adore, aime, deteste, prefere, preferee?, joue (du|de|au), collectionne,
    parle (le|l'|couramment), est (fan|passionnee?|vegetarien*)`,
  professions: `
    infirmi(er|ere), enseignante?, institut(eur|rice), prof, professeure?, medecin, ingenieure?,
    avocate?, developpeu*, architecte, cuisini(er|ere), dentiste, pharmacien*, comptable, pilote,
    etudiante?, plombier, electricien*, journaliste, veterinaire, pompier, polici(er|ere), serveu*,
    photographe, boulanger*, graphiste`,
  likelyProfessions: `
    est (maintenant |desormais )?[a-z]*(eur|euse|rice|iste|ier|iere|ien|ienne|aire|logue|able),
    devenue?`,
  birthday: `anniversaire, anniv, nee? (le|un|en)`,
  residence: `
    habite, habitent, vit, vivent, vivre, habiter, demenage*, emmenage, installee?s?, reside,
    (reste|restent|demeure|creche|loge) (a|au|en|dans),
    est (rendue?|basee?|mutee?|partie?) (a|au|en)`,
  job: `
    travaille*, bosse, (nouveau|un) (poste|boulot), embauchee?, rejoint, retraite, promue?,
    enseigne, tient une?, reconvertie?, taffe, est chez _( maintenant)?$,
    change de (boite|job|metier)`,
  school: `
    etudie, etudes,
    (est|entre|passe) (en|au|a la) (cp|ce[12]|cm[12]|[0-9]e*|college|lycee|fac|master|licence|terminale|maternelle)`,
  age: `(a|aura|a eu) (maintenant )?[0-9]+ ans`,
  partner: `mariee? (a|avec), en couple, divorcee?, celibataire, sort avec`,
};
