import type { WordGroup } from '../../lexicon/vocabulary.js';

export const MERCHANTS: WordGroup[] = [
  {
    category: 'groceries',
    markers: ['merchant'],
    phrases: `
      trader joe's, trader joe, whole foods, wegmans, kroger, safeway, publix, lidl, albertsons,
      heb, h-e-b, food lion, stop & shop, stop and shop, shoprite, meijer, sprouts, winco,
      ralphs, vons, hy-vee, harris teeter, giant eagle, piggly wiggly, fred meyer, key food,
      fairway, h mart, hmart, market basket, hannaford, winn-dixie, food 4 less, grocery outlet,
      instacart, freshdirect, fresh direct, hellofresh, hello fresh, blue apron, amazon fresh,
      erewhon, gristedes, tj's, tesco, sainsbury's, sainsbury, asda, morrisons, waitrose, ocado,
      co-op, coop, m&s food, loblaws, sobeys, no frills, iga, provigo, maxi, superstore,
      carrefour, leclerc, e.leclerc, auchan, intermarché, inter marché, monoprix, monop,
      franprix, super u, hyper u, système u, u express, picard, biocoop, naturalia, grand frais,
      netto, leader price, cora, g20, la vie claire, chronodrive, spar, proxi, vival, delhaize,
      colruyt, albert heijn, denner, rewe, edeka, mercadona, migros, bim, a101, a 101 market,
      carrefoursa, macrocenter, macro center, şok market, file market, hakmar, onur market,
      happy center, tarım kredi, bizim toptan, metro market, istegelsin, getir büyük,
      sanal market, mopaş, özdilek, woolworths, coles, too good to go`,
  },
  {
    category: 'groceries',
    markers: ['generic', 'merchant'],
    phrases: "costco, sam's club, bj's, walmart, wal-mart, 7-eleven, 7 eleven, 7-11, wawa",
  },
  {
    category: 'restaurant',
    markers: ['merchant', 'venue'],
    phrases: `
      mcdonald's, mcdonald, mc donald's, mcdo, macdo, mc do, mcd, maccas, burger king, wendy's,
      taco bell, kfc, chipotle, chick-fil-a, popeyes, five guys, shake shack, in-n-out, panera,
      sweetgreen, panda express, domino's, dominos, pizza hut, papa john's, little caesars,
      olive garden, applebee's, chili's, ihop, denny's, waffle house, cheesecake factory,
      jersey mike's, jimmy john's, arby's, sonic, whataburger, wingstop, raising cane's, qdoba,
      dairy queen, red lobster, outback, buffalo wild wings, texas roadhouse, culver's,
      jack in the box, nando's, wagamama, greggs, pizza express, itsu, wasabi, yo sushi,
      harvey's, swiss chalet, a&w, st-hubert, flunch, buffalo grill, hippopotamus, courtepaille,
      o'tacos, brioche dorée, pomme de pain, big fernand, sushi shop, del arte, la mie câline,
      class'croute, exki, cojean, pokawa, crous, simit sarayı, köfteci yusuf, tavuk dünyası,
      baydöner, hd iskender, komagene, oses, big chefs, bigchefs, midpoint, happy moon's,
      günaydın et, nusret, usta dönerci, pidem, burger yiyelim, mado, özsüt, hafız mustafa,
      baskin robbins, ben & jerry's, krispy kreme, cinnabon, jamba, chopt`,
  },
  {
    category: 'coffee',
    markers: ['merchant', 'venue'],
    phrases: `
      starbucks, starbuck, sbux, dunkin, dunkin donuts, peet's, tim hortons, tims, timmies,
      blue bottle, dutch bros, caribou, philz, costa, caffè nero, pret a manger, second cup,
      columbus café, kahve dünyası, espressolab, espresso lab, gloria jean's, tchibo, arabica,
      coffy, la colombe, blank street`,
  },
  { category: 'bar', markers: ['merchant', 'venue'], phrases: 'wetherspoons, spoons, brewdog' },
  {
    category: 'food_delivery',
    markers: ['merchant'],
    phrases: `
      doordash, door dash, uber eats, ubereats, grubhub, seamless, postmates, deliveroo,
      just eat, justeat, skip the dishes, skipthedishes, yemeksepeti, yemek sepeti, getir yemek,
      getiryemek, trendyol yemek, trendyol go, tıkla gelsin, migros yemek, wolt, glovo`,
  },
  {
    category: 'fuel',
    markers: ['merchant'],
    phrases: `
      chevron, exxon, exxonmobil, texaco, sunoco, citgo, valero, arco, speedway, bp, esso,
      petro-canada, totalenergies, total access, avia, opet, petrol ofisi, aytemiz, lukoil,
      shell, supercharger, chargepoint, electrify america, ionity, zes, eşarj`,
  },
  {
    category: 'taxi',
    markers: ['merchant'],
    phrases: `
      uber, lyft, bolt, heetch, g7, freenow, free now, bitaksi, itaksi, martı tag, waymo, cabify,
      careem`,
  },
  {
    category: 'public_transport',
    markers: ['merchant'],
    phrases: `
      mta, metrocard, omny, amtrak, bart, cta, septa, mbta, wmata, lirr, nj transit, metro north,
      caltrain, greyhound, megabus, flixbus, tfl, oyster card, trainline, national rail,
      via rail, presto, ttc, stm, opus, sncf, ratp, navigo, ouigo, tgv, ter, rer, inoui,
      transilien, tcl, eurostar, thalys, sncb, stib, blablacar, blablabus, istanbulkart, akbil,
      ankarakart, izmirim kart, kentkart, marmaray, metrobüs, iett, izban, tcdd, yht, ido, budo,
      havaist, havaş, kamil koç, metro turizm, pamukkale turizm, obilet`,
  },
  {
    category: 'transport',
    markers: ['merchant'],
    phrases: `
      citi bike, citibike, lime scooter, vélib, velov, vélo'v, dott, bixi, binbin, martı, zipcar,
      getaround, turo, e-zpass, ezpass, ez pass, fastrak, sunpass, vinci autoroutes, sanef, aprr,
      hgs, ogs`,
  },
  {
    category: 'parking',
    markers: ['merchant'],
    phrases: 'ispark, parkmobile, spothero, paybyphone, indigo, effia, ringgo',
  },
  {
    category: 'car_maintenance',
    markers: ['merchant'],
    phrases: `
      jiffy lube, autozone, pep boys, midas, firestone, discount tire, valvoline, o'reilly,
      meineke, halfords, kwik fit, norauto, feu vert, speedy, euromaster, carglass, point s,
      oscaro, dekra, autosur, tüvtürk, lassa, safelite`,
  },
  {
    category: 'home_repair',
    markers: ['merchant'],
    phrases: `
      home depot, lowe's, ace hardware, menards, harbor freight, b&q, screwfix, wickes, homebase,
      rona, home hardware, leroy merlin, castorama, casto, brico dépôt, bricorama, bricomarché,
      mr bricolage, manomano, jardiland, truffaut, gamm vert, koçtaş, bauhaus, tekzen`,
  },
  {
    category: 'furniture',
    markers: ['merchant'],
    phrases: `
      ikea, wayfair, west elm, pottery barn, crate & barrel, crate and barrel, homegoods,
      bed bath, dunelm, conforama, maisons du monde, alinéa, english home, madame coco, karaca,
      istikbal, bellona, vivense, paşabahçe, evidea, zara home`,
  },
  {
    category: 'utilities',
    markers: ['merchant'],
    phrases: `
      con ed, coned, con edison, pg&e, pge, duke energy, national grid, pseg, comed, eversource,
      british gas, octopus energy, thames water, hydro-québec, bc hydro, edf, engie, gdf, veolia,
      suez, ekwateur, luminus, igdaş, iski, aski, izsu, bedaş, ayedaş, enerjisa, ck enerji,
      başkentgaz, gediz`,
  },
  {
    category: 'internet_phone',
    markers: ['merchant'],
    phrases: `
      verizon, at&t, att, t-mobile, tmobile, comcast, xfinity, spectrum, fios, mint mobile,
      google fi, optimum, starlink, vodafone, virgin media, giffgaff, rogers, telus, videotron,
      sfr, bouygues, sosh, free mobile, freebox, livebox, bbox, b&you, proximus, telenet,
      turkcell, türk telekom, superonline, türknet, ttnet, kablonet`,
  },
  {
    category: 'insurance',
    markers: ['merchant'],
    phrases: `
      geico, state farm, allstate, progressive, liberty mutual, usaa, aetna, cigna, blue cross,
      aviva, axa, maif, macif, maaf, matmut, gmf, groupama, allianz, mgen, harmonie mutuelle,
      anadolu sigorta, aksigorta, dask`,
  },
  {
    category: 'pharmacy',
    markers: ['merchant'],
    phrases: `
      cvs, walgreens, rite aid, duane reade, shoppers drug mart, jean coutu, superdrug,
      pharmaprix`,
  },
  {
    category: 'doctor',
    markers: ['merchant'],
    phrases: `
      citymd, zocdoc, doctolib, labcorp, quest diagnostics, betterhelp, acıbadem, medical park,
      medipol, specsavers, warby parker, lenscrafters, afflelou, krys, optic 2000, atasun`,
  },
  {
    category: 'fitness',
    markers: ['merchant'],
    phrases: `
      planet fitness, equinox, la fitness, anytime fitness, crunch fitness, orangetheory,
      soulcycle, barry's, classpass, peloton, ymca, puregym, basic fit, basicfit, fitness park,
      keep cool, neoness, l'orange bleue, arkose, climb up, macfit, mac fit,
      sports international, gymlib, goodlife`,
  },
  {
    category: 'shopping',
    markers: ['generic', 'merchant'],
    phrases: `
      amazon, amzn, ebay, etsy, aliexpress, temu, tiktok shop, dollar tree, dollar general,
      five below, kohl's, macy's, nordstrom, tj maxx, tjmaxx, tk maxx, marshalls, argos,
      john lewis, poundland, canadian tire, dollarama, cdiscount, leboncoin, le bon coin,
      la redoute, gifi, hema, galeries lafayette, rakuten, veepee, bol.com, trendyol,
      hepsiburada, n11, pazarama, sahibinden, letgo, miniso, muji, decathlon, intersport,
      go sport, rei, dick's, michaels, hobby lobby, staples, office depot, flying tiger`,
  },
  {
    category: 'clothing',
    markers: ['merchant'],
    phrases: `
      zara, h&m, uniqlo, old navy, nike, adidas, lululemon, levi's, patagonia, north face,
      j.crew, banana republic, abercrombie, urban outfitters, forever 21, foot locker, shein,
      asos, primark, zalando, vinted, depop, poshmark, kiabi, celio, sézane, promod, etam,
      bershka, pull&bear, pull and bear, stradivarius, massimo dutti, lacoste, lc waikiki, lcw,
      defacto, koton, boyner, beymen, flo, penti, colin's, ipekyol, vakko, new balance, puma,
      converse, skechers, hoka, asics, doc martens, birkenstock, crocs, uggs, madewell, aritzia,
      goodwill, jd sports`,
  },
  {
    category: 'electronics',
    markers: ['merchant'],
    phrases: `
      best buy, bestbuy, apple store, micro center, newegg, b&h, currys, fnac, darty, ldlc,
      back market, backmarket, mediamarkt, media markt, teknosa, vatan bilgisayar, arçelik,
      vestel, samsung, xiaomi, dyson, logitech, bose, anker`,
  },
  {
    category: 'electronics',
    phrases: `
      iphone, ipad, macbook, airpods, airpod, apple watch, kindle, gopro, garmin, fitbit, ssd,
      usb, hdmi, ps5, ps4, playstation, xbox, nintendo switch, airfryer, air fryer, powerbank,
      webcam, drone, chromecast, airtag, smartphone, laptop, pc, tv`,
  },
  {
    category: 'entertainment',
    markers: ['merchant'],
    phrases: `
      amc, regal, cinemark, imax, fandango, ticketmaster, stubhub, eventbrite, seatgeek,
      live nation, steam, gamestop, nintendo, epic games, psn, roblox, fortnite, dave & buster's,
      topgolf, six flags, disneyland, disney world, odeon, cineworld, cineplex, ugc, pathé,
      gaumont, mk2, cgr, kinepolis, micromania, parc astérix, futuroscope, fdj, pmu, biletix,
      passo, biletinial, cinemaximum, paribu cineverse, müzekart, draftkings, fanduel, valorant,
      valo, league of legends, riot points, minecraft, genshin, fifa, ea fc, call of duty, gta,
      pubg, clash royale, brawl stars, pokemon go, xbox store, ps store, eshop, humble bundle,
      instant gaming, g2a, zelda, mario kart`,
  },
  {
    category: 'entertainment',
    markers: ['merchant', 'venue'],
    phrases: 'moma, louvre, orsay, guggenheim, broadway, pompidou, istanbul modern',
  },
  {
    category: 'subscriptions',
    markers: ['merchant'],
    phrases: `
      netflix, spotify, hulu, disney+, disney plus, hbo, hbo max, paramount+, paramount plus,
      peacock, apple tv, apple music, apple one, youtube premium, youtube tv, youtube music,
      youtube, amazon prime, prime video, audible, kindle unlimited, icloud, google one,
      google drive, dropbox, onedrive, microsoft 365, office 365, adobe, photoshop, lightroom,
      canva, figma, notion, chatgpt, chat gpt, openai, claude pro, midjourney, github, copilot,
      patreon, substack, twitch, crunchyroll, tidal, deezer, canal+, canal plus, mycanal,
      molotov, bein, dazn, espn+, nyt, nytimes, new york times, wsj, mediapart, le monde,
      game pass, gamepass, ps plus, playstation plus, nordvpn, vpn, 1password, tinder, bumble,
      hinge, linkedin premium, headspace, strava, blutv, blu tv, exxen, tabii, digiturk, tivibu,
      mubi, storytel, fizy, siriusxm, grammarly, squarespace, apple.com, itunes, google play,
      app store, spoti, spotif, yt premium, disney, snap+, snapchat plus, discord, chess.com`,
  },
  {
    category: 'flights',
    markers: ['merchant'],
    phrases: `
      delta, united airlines, american airlines, southwest, jetblue, spirit airlines,
      alaska airlines, air canada, westjet, british airways, ryanair, easyjet, wizz air,
      air france, transavia, vueling, volotea, klm, lufthansa, emirates, qatar airways, thy,
      türk hava yolları, turkish airlines, pegasus, ajet, anadolujet, sunexpress, skyscanner,
      enuygun, frontier airlines, allegiant, jet2, aer lingus, qantas, jetstar, indigo airlines,
      airasia, royal air maroc, air algérie, tunisair, brussels airlines, swiss air, iberia,
      tap portugal, sun express, corendon`,
  },
  {
    category: 'lodging',
    markers: ['merchant'],
    phrases: `
      airbnb, booking.com, vrbo, marriott, hilton, hyatt, holiday inn, best western, sheraton,
      premier inn, travelodge, ibis, novotel, mercure, accor, campanile, center parcs, club med,
      abritel, hostelworld, hotels.com`,
  },
  {
    category: 'travel',
    markers: ['merchant'],
    phrases: `
      expedia, hertz, europcar, sixt, etstur, jolly tur, tatilbudur, tatilsepeti, getyourguide,
      tsa precheck`,
  },
  {
    category: 'education',
    markers: ['merchant'],
    phrases: `
      udemy, coursera, skillshare, masterclass, duolingo, babbel, italki, preply, cambly, edx,
      pluralsight, barnes & noble, barnes and noble, waterstones, gibert, cultura,
      openclassrooms, acadomia, d&r, kitapyurdu, idefix, bkm kitap, toefl, ielts, toeic, ösym`,
  },
  {
    category: 'personal_care',
    markers: ['merchant'],
    phrases: `
      sephora, ulta, lush, supercuts, great clips, bath & body works, glossier, nocibé,
      marionnaud, yves rocher, l'occitane, aroma-zone, kiko, gratis, watsons, rossmann, flormar,
      franck provost`,
  },
  {
    category: 'gifts',
    markers: ['merchant'],
    phrases: `
      gofundme, unicef, red cross, oxfam, wwf, greenpeace, amnesty, salvation army, st jude,
      restos du cœur, croix-rouge, secours populaire, téléthon, msf, médecins sans frontières,
      leetchi, interflora, lösev, kızılay'a, tema vakfı, ahbap, darüşşafaka, afad, tegv,
      çiçeksepeti, çiçek sepeti, wikipedia, st. jude`,
  },
  {
    category: 'children',
    markers: ['merchant'],
    phrases: `
      toys r us, carter's, pampers, huggies, king jouet, jouéclub, la grande récré, vertbaudet,
      okaïdi, aubert, ebebek, e-bebek, toyzz shop, playmobil, lego, barbie, pajemploi`,
  },
  {
    category: 'pets',
    markers: ['merchant'],
    phrases: `
      petco, petsmart, chewy, pets at home, zooplus, maxi zoo, animalis, petlebi, royal canin,
      purina`,
  },
  {
    category: 'tax_payment',
    markers: ['merchant'],
    phrases: 'irs, hmrc, turbotax, dgfip, urssaf, trésor public, gib, bağkur, bağ-kur',
  },
  {
    category: 'other_expense',
    markers: ['merchant'],
    phrases: `
      usps, fedex, dhl, royal mail, la poste, colissimo, mondial relay, chronopost, ptt,
      yurtiçi kargo, aras kargo`,
  },
  {
    activityKey: 'cycle',
    markers: ['pastime'],
    phrases: 'vélib, citi bike, citibike, velov, bixi',
  },
];
