import type { WordGroup } from '../../lexicon/vocabulary.js';

export const ENGLISH_PURCHASES: WordGroup[] = [
  {
    category: 'restaurant',
    markers: ['meal'],
    phrases: `
      breakfast, brekkie, bfast, lunch, dinner, supper, brunch, meal, snack, dessert,
      late night snack, a bite, bite to eat, picnic, lunch break, team lunch, meal deal`,
  },
  {
    category: 'restaurant',
    markers: ['venue'],
    phrases: `
      restaurant, diner, bistro, cafeteria, canteen, food truck, food court, deli, pizzeria,
      steakhouse, taqueria, buffet, drive thru, drive through, street food, fast food,
      eating out, ate out, dining, thai place, italian place, mexican place, indian place,
      chinese place, sushi place, pizza place, burger joint, vending machine, chippy, halal cart,
      trattoria, izakaya`,
  },
  {
    category: 'restaurant',
    markers: ['generic'],
    phrases: `
      food, check, tab, thai, chinese, indian, mexican, italian, korean, vietnamese, japanese,
      greek, ethiopian, lebanese`,
  },
  {
    category: 'restaurant',
    markers: ['food'],
    phrases: `
      pizza, burger, cheeseburger, hamburger, fries, sandwich, sandwhich, wrap, burrito,
      burrito bowl, taco, quesadilla, nachos, enchilada, tamale, sushi, sashimi, ramen, pho,
      udon, noodles, pad thai, curry, dumpling, dim sum, bao, poke, poke bowl, salad, soup,
      kebab, shawarma, gyro, falafel, hot dog, hotdog, wings, nuggets, fried chicken,
      fish and chips, bbq, barbecue, ribs, brisket, steak, lasagna, spaghetti, risotto, paella,
      tapas, omelette, omelet, pancake, waffle, french toast, crepe, bagel, toast, avocado toast,
      panini, blt, grilled cheese, mac and cheese, chili, stew, stir fry, fried rice, biryani,
      tikka masala, bibimbap, banh mi, hot pot, hotpot, poutine, empanada, arepa, pie,
      slice of pizza, pizza slice, acai bowl, grain bowl, bowl, ice cream, gelato, frozen yogurt,
      froyo, milkshake, sundae, donut, doughnut, muffin, croissant, pastry, scone, cupcake,
      brownie, cake, cheesecake, pretzel, churro, leftovers, leftover, casserole, meatballs,
      roast, sunday roast, fry up, sausage roll, oysters, lobster, seafood, appetizer, entree,
      calzone, hoagie, carbonara, bolognese, shakshuka, fajitas, teriyaki, katsu, gnocchi,
      ravioli, quiche, cinnamon roll, popcorn`,
  },
  {
    category: 'coffee',
    markers: ['food'],
    phrases: `
      coffee, coffe, cofee, latte, cappuccino, espresso, americano, flat white, macchiato, mocha,
      cortado, cold brew, iced coffee, frappuccino, matcha, chai, tea, bubble tea, boba,
      hot chocolate, hot cocoa, cocoa, smoothie, juice, lemonade, protein shake, shake, cuppa,
      oat latte, coffee run, soda, coke, energy drink, red bull, kombucha`,
  },
  {
    category: 'coffee',
    markers: ['venue'],
    phrases: 'cafe, coffee shop, coffeeshop, coffee place, tea house, juice bar',
  },
  {
    category: 'bar',
    markers: ['food'],
    phrases: `
      beer, pint, drink, cocktail, margarita, martini, mojito, negroni, spritz, gin and tonic,
      glass of wine, shots, cider, ipa, lager, mimosa, mulled wine, nightcap, round,
      round of drinks, sangria, old fashioned`,
  },
  {
    category: 'bar',
    markers: ['venue'],
    phrases: `
      bar, pub, brewery, taproom, wine bar, happy hour, bar tab, tavern, night out, rooftop`,
  },
  {
    category: 'food_delivery',
    markers: ['food'],
    phrases: 'takeout, take out, takeaway, food delivery, ordered in, carryout',
  },
  { category: 'food_delivery', markers: ['generic'], phrases: 'delivery' },
  {
    category: 'groceries',
    phrases: `
      groceries, grocery, grocries, grocerys, groceris, grocery shopping, grocery run, food shop,
      food shopping, weekly shop, big shop, produce, pantry, household supplies, toilet paper,
      paper towels, detergent, laundry detergent, dish soap, trash bags, bin bags,
      cleaning supplies, sponges, foil, flour, sugar, olive oil, oil and vinegar, spices,
      coffee beans, ground coffee, coffee pods, tea bags, baby spinach, six pack, case of beer,
      bottle of wine, meal kit, frozen pizza, ingredients, essentials, protein powder, tissues`,
  },
  {
    category: 'groceries',
    markers: ['merchant', 'venue'],
    phrases: `
      supermarket, grocery store, market, farmers market, farmer's market, butcher, bakery,
      greengrocer, fishmonger, bodega, corner store, corner shop, convenience store,
      liquor store, off licence, wine shop, fruit stand, asian market`,
  },
  {
    category: 'groceries',
    markers: ['food'],
    phrases: `
      milk, oat milk, almond milk, egg, bread, sourdough, loaf, baguette, butter, cheese, yogurt,
      yoghurt, cream, cereal, granola, oatmeal, oats, porridge, rice, pasta, beans, lentils,
      quinoa, tofu, chicken, beef, ground beef, pork, bacon, sausage, ham, turkey, lamb, meat,
      fish, salmon, tuna, shrimp, cod, fruit, veggies, vegetable, veg, apple, banana, orange,
      grapes, berries, strawberry, blueberry, raspberry, lemon, lime, mango, peach, pear, melon,
      watermelon, pineapple, cherry, avocado, tomato, potato, onion, garlic, carrot, broccoli,
      spinach, lettuce, kale, cucumber, pepper, mushroom, zucchini, corn, nuts, almonds,
      peanut butter, jam, honey, hummus, chips, crisps, crackers, cookie, biscuit, chocolate,
      candy, sweets, gum, protein bar, granola bar, chocolate bar, candy bar, bottled water,
      bottle of water, sparkling water, orange juice, wine, whiskey, whisky, vodka, gin, rum,
      tequila, champagne, prosecco, booze, liquor, rotisserie chicken, tortillas, salsa, ketchup`,
  },
  { category: 'groceries', markers: ['generic'], phrases: 'water' },
  {
    category: 'fuel',
    phrases: `
      gas, gasoline, petrol, diesel, fuel, unleaded, filled up, fill up, fillup, filled the tank,
      full tank, tank of gas, tank, gassed up, ev charging, ev charge, charged the car,
      charging station, refuel, refueled, topped off the tank`,
  },
  { category: 'fuel', markers: ['generic', 'venue'], phrases: 'gas station, petrol station, pump' },
  {
    category: 'public_transport',
    phrases: `
      bus, train, subway, metro, tube, tram, streetcar, ferry, light rail, commuter rail, rail,
      transit, fare, bus fare, bus pass, metro card, transit pass, monthly pass, travelcard,
      railcard, shuttle, coach ticket, commute, public transport, transit card, subway card,
      clipper card`,
  },
  { category: 'taxi', phrases: 'taxi, cab, rideshare, ride home, minicab, car service, tuk tuk' },
  {
    category: 'parking',
    phrases: `
      parking, parking meter, parking garage, car park, valet, parking permit, parked,
      parking lot, parking fee`,
  },
  {
    category: 'transport',
    phrases: `
      toll, tolls, congestion charge, scooter, e scooter, bike share, bike rental, carpool,
      transport, transportation, bike repair, bike tune up, inner tube, bridge toll`,
  },
  {
    category: 'car_maintenance',
    phrases: `
      oil change, tire, tyre, tire rotation, brake, brake pads, rotors, transmission, clutch,
      alternator, muffler, exhaust, radiator, spark plugs, timing belt, wiper, wiper blades,
      windshield, windscreen, car battery, car wash, carwash, car repair, car service,
      car inspection, inspection, smog check, emissions test, mot, alignment, wheel alignment,
      tune up, tow, towing, tow truck, detailing, headlight, coolant, antifreeze, motor oil,
      bumper, suspension, flat tire, puncture, auto repair, body shop, auto shop, dealership,
      engine, car parts, serviced, washer fluid, catalytic converter, car maintenance`,
  },
  { category: 'car_maintenance', markers: ['provider'], phrases: 'mechanic' },
  {
    category: 'car_maintenance',
    markers: ['generic'],
    phrases: 'car, garage, truck, motorcycle, van, honda, toyota, subaru',
  },
  {
    category: 'rent',
    phrases: 'rent, mortgage, lease, security deposit, mortgage payment, rent check, sublet',
  },
  { category: 'rent', markers: ['generic', 'provider'], phrases: 'landlord, landlady' },
  {
    category: 'housing',
    phrases: `
      hoa, hoa fee, hoa dues, condo fee, building dues, service charge, strata, storage unit,
      moving truck, house cleaning, lawn care, snow removal, pest control, housing,
      maintenance fee, firewood`,
  },
  {
    category: 'housing',
    markers: ['provider'],
    phrases: `
      cleaner, cleaning lady, housekeeper, gardener, landscaper, movers, exterminator, maid`,
  },
  {
    category: 'home_repair',
    markers: ['provider'],
    phrases: `
      plumber, electrician, handyman, locksmith, roofer, painter, carpenter, contractor, hvac,
      chimney sweep, repairman`,
  },
  {
    category: 'home_repair',
    phrases: `
      plumbing, home repair, boiler, furnace, water heater, roof, gutter, faucet, tap, sink,
      toilet, drain, leak, paint, drill, tools, screws, lumber, light bulb, lightbulb, bulbs,
      hardware store, renovation, tiles, drywall, air filter, garage door, caulk, ladder, hammer,
      mulch, lawn mower, smoke alarm, door lock, garbage disposal`,
  },
  {
    category: 'furniture',
    phrases: `
      furniture, sofa, couch, armchair, chair, desk, table, bookshelf, bookcase, shelf, shelves,
      mattress, bed frame, dresser, wardrobe, nightstand, rug, carpet, curtains, blinds, lamp,
      mirror, pillow, duvet, comforter, bedding, sheets, towels, coffee table, dining table,
      home decor, cabinet, fridge, refrigerator, washing machine, washer, dryer, dishwasher,
      oven, stove, doormat, office chair, new bed`,
  },
  {
    category: 'utilities',
    phrases: `
      electricity, electric, electric bill, power bill, gas bill, water bill, energy bill,
      heating, heating bill, heating oil, utilities, utility, utility bill, hydro, sewer,
      trash bill, trash pickup, propane, gas and electric, natural gas, light bill`,
  },
  {
    category: 'internet_phone',
    phrases: `
      internet, wifi, wi-fi, broadband, fiber, fibre, phone bill, cell bill, cell phone bill,
      mobile bill, phone plan, mobile plan, data plan, cell plan, cable bill, sim, sim card,
      esim, phone credit, landline, roaming, tv licence`,
  },
  {
    category: 'insurance',
    markers: ['dominant'],
    phrases: `
      insurance, insurance premium, renters insurance, life insurance, car insurance,
      health insurance, home insurance`,
  },
  { category: 'bills', markers: ['generic'], phrases: 'bill' },
  { category: 'bills', phrases: 'loan payment, student loan, car payment, loan' },
  {
    category: 'pharmacy',
    phrases: `
      pharmacy, drugstore, drug store, chemist, prescription, rx, meds, medicine, medication,
      pills, antibiotics, ibuprofen, advil, tylenol, aspirin, paracetamol, painkillers, nyquil,
      dayquil, mucinex, claritin, zyrtec, cough drops, cough syrup, cold medicine, lozenges,
      vitamin, supplement, melatonin, inhaler, insulin, eye drops, nasal spray, band aids,
      bandages, antihistamines, thermometer, covid test, birth control, magnesium, probiotics,
      allergy meds`,
  },
  {
    category: 'doctor',
    markers: ['provider'],
    phrases: `
      doctor, doc, dr, gp, dentist, orthodontist, dermatologist, optometrist, optician,
      eye doctor, therapist, psychologist, psychiatrist, chiropractor, chiro, physio,
      physiotherapist, physical therapist, osteopath, pediatrician, gynecologist, obgyn,
      cardiologist, specialist, nutritionist, dietitian, podiatrist, surgeon, hygienist`,
  },
  {
    category: 'doctor',
    phrases: `
      copay, co-pay, checkup, check up, urgent care, emergency room, er visit, therapy,
      physical therapy, counseling, acupuncture, blood test, blood work, bloodwork, lab work,
      x-ray, xray, mri, ultrasound, eye exam, dental, dental cleaning, teeth cleaning, filling,
      root canal, crown, braces, flu shot, vaccine, vaccination, surgery, medical bill, medical,
      deductible, telehealth`,
  },
  { category: 'doctor', markers: ['venue'], phrases: 'hospital, clinic' },
  {
    category: 'health',
    phrases: 'glasses, eyeglasses, contacts, contact lenses, hearing aid, health',
  },
  {
    category: 'fitness',
    phrases: `
      gym membership, gym fee, fitness, day pass, court fee, court rental, court, green fee,
      green fees, lift ticket, lift pass, ski pass, race entry, race fee, race registration,
      league fee, class pack, personal training, pt session, yoga mat, dumbbell, kettlebell,
      resistance bands, racket, racquet, driving range, drop in`,
  },
  { category: 'fitness', markers: ['provider'], phrases: 'personal trainer, trainer' },
  {
    category: 'clothing',
    phrases: `
      clothes, clothing, outfit, shirt, t-shirt, tshirt, tee, blouse, sweater, jumper, hoodie,
      sweatshirt, cardigan, jacket, coat, parka, puffer, raincoat, blazer, suit, dress, skirt,
      jeans, pants, trousers, shorts, leggings, joggers, sweatpants, socks, underwear, bra,
      pajamas, pyjamas, swimsuit, shoes, sneakers, trainers, running shoes, boots, hiking boots,
      heels, sandals, slippers, loafers, scarf, gloves, hat, beanie, cap, belt, tie, vest,
      fleece, tights, jersey, workout clothes, gym clothes, gym shoes, tennis shoes, yoga pants,
      climbing shoes, thrift store, thrifted, winter coat`,
  },
  {
    category: 'electronics',
    phrases: `
      phone, new phone, cell phone, computer, tablet, monitor, keyboard, mouse, headphones,
      earbuds, earphones, headset, speaker, soundbar, charger, cable, adapter, phone case,
      screen protector, power bank, battery, batteries, camera, lens, printer, ink, router,
      television, console, controller, smartwatch, hard drive, graphics card, gpu, microphone,
      projector, e-reader, electronics, gadget, phone repair, screen repair, phone screen,
      memory card`,
  },
  {
    category: 'shopping',
    phrases: `
      bag, handbag, purse, backpack, suitcase, luggage, umbrella, sunglasses, jewelry, jewellery,
      necklace, earrings, bracelet, ring, new watch, a watch, new wallet, candle, vase, mug,
      water bottle, blender, toaster, kettle, microwave, vacuum, coffee maker, coffee machine,
      espresso machine, coffee grinder, frying pan, pan, pots, knife, cookware, dishes, plates,
      humidifier, heater, fan, blanket, plant, houseplant, picture frame, poster, notebook, pens,
      stationery, planner, art supplies, yarn, craft supplies, tent, sleeping bag, helmet,
      new bike, bike lock, christmas tree, decorations, ornaments, christmas lights,
      wrapping paper, guitar strings, appliance, rice cooker, instant pot`,
  },
  {
    category: 'shopping',
    markers: ['generic'],
    phrases: `
      shopping, mall, store, shop, order, online order, outlet, gear, supplies, black friday`,
  },
  {
    category: 'entertainment',
    markers: ['pastime'],
    phrases: `
      movie, film, concert, show, gig, musical, a play, opera, ballet, comedy show, stand up,
      standup, festival, exhibition, exhibit, bowling, karaoke, escape room, mini golf,
      laser tag, paintball, go karts, karting, arcade, billiards, darts, video game, videogame,
      board game, game, puzzle, trivia, pub quiz, circus, hockey game, basketball game,
      baseball game, football game, soccer game, knicks game, symphony, axe throwing, poker`,
  },
  {
    category: 'entertainment',
    markers: ['pastime', 'venue'],
    phrases: `
      cinema, movie theater, the movies, theater, theatre, museum, gallery, zoo, aquarium,
      theme park, amusement park, water park, nightclub, club, casino, planetarium,
      botanical garden, christmas market, stadium, comedy club`,
  },
  {
    category: 'entertainment',
    phrases: `
      cover charge, admission, entry fee, vinyl, album, lottery, lottery ticket, lotto,
      scratch off, scratchers, dlc, entertainment, movie rental, comic, manga, magazine`,
  },
  { category: 'entertainment', markers: ['generic'], phrases: 'ticket, tix, entry, seats' },
  {
    category: 'subscriptions',
    phrases: `
      streaming, cloud storage, software, domain, hosting, web hosting, app subscription,
      newsletter, antivirus, prime membership, domain name`,
  },
  {
    category: 'subscriptions',
    markers: ['generic'],
    phrases: 'subscription, membership, app, prime, premium, sub, renewal, storage',
  },
  {
    category: 'flights',
    phrases: `
      flight, airfare, plane ticket, plane, airline, baggage fee, checked bag, seat upgrade`,
  },
  {
    category: 'lodging',
    markers: ['venue'],
    phrases: `
      hotel, motel, hostel, resort, inn, b&b, bnb, guesthouse, campsite, campground, cabin,
      lodge`,
  },
  { category: 'lodging', phrases: 'lodging, accommodation, hotel room' },
  {
    category: 'travel',
    phrases: `
      rental car, car rental, car hire, cruise, visa fee, passport, passport renewal, souvenir,
      excursion, guided tour, travel insurance`,
  },
  {
    category: 'travel',
    markers: ['generic'],
    phrases: 'trip, vacation, holiday, travel, tour, getaway',
  },
  {
    category: 'education',
    phrases: `
      tuition, textbook, book, novel, ebook, e-book, audiobook, paperback, bookstore, bookshop,
      online course, course, workshop, seminar, bootcamp, certification, exam fee, tutoring,
      spanish class, french class, language class, driving lesson, piano lesson, guitar lesson,
      school fees, conference, cookbook, education, spanish lesson, french lesson, cooking class,
      pottery class, art class`,
  },
  { category: 'education', markers: ['provider'], phrases: 'tutor' },
  {
    category: 'education',
    markers: ['generic'],
    phrases: 'class, lesson, school, university, college, exam',
  },
  {
    category: 'personal_care',
    phrases: `
      haircut, hair cut, hair, hair color, highlights, blowout, trim, beard trim, shave,
      manicure, pedicure, mani, pedi, mani pedi, nails, waxing, wax, brows, eyebrows, lashes,
      facial, massage, makeup, make up, cosmetics, mascara, lipstick, foundation, concealer,
      eyeliner, nail polish, skincare, skin care, moisturizer, serum, cleanser, face wash,
      face cream, sunscreen, lotion, shampoo, conditioner, body wash, soap, deodorant,
      toothpaste, toothbrush, floss, razor, razor blades, perfume, cologne, tampons, toiletries,
      tattoo, piercing, lip balm, hair dye, personal care, botox, tanning`,
  },
  {
    category: 'personal_care',
    markers: ['provider'],
    phrases: 'barber, hairdresser, hairstylist, stylist, beautician',
  },
  {
    category: 'personal_care',
    markers: ['venue'],
    phrases: 'salon, barbershop, spa, nail salon, sauna',
  },
  {
    category: 'gifts',
    markers: ['dominant'],
    phrases: `
      gift, present, gift card, donation, charity, fundraiser, secret santa, christmas shopping,
      stocking stuffers, tithe, birthday card, greeting card, christmas cards, wedding registry,
      food bank`,
  },
  { category: 'gifts', markers: ['dominant', 'past', 'spend'], phrases: 'donated' },
  { category: 'gifts', phrases: 'flowers, bouquet, roses, florist, church, homeless, busker' },
  {
    category: 'gifts',
    markers: ['generic'],
    phrases: `
      birthday, bday, christmas, xmas, wedding, anniversary, baby shower, housewarming, hanukkah,
      graduation`,
  },
  {
    category: 'children',
    phrases: `
      daycare, day care, childcare, child care, nursery, preschool, kindergarten, babysitting,
      diapers, nappies, wipes, formula, baby food, baby formula, stroller, pram, crib, car seat,
      toy, doll, school supplies, school trip, field trip, school lunch, school uniform,
      lunch money, after school, summer camp, allowance, pocket money, kids clothes, kids shoes,
      baby clothes, onesie, pacifier, crayons, child support, school photos, stuffed animal`,
  },
  {
    category: 'children',
    markers: ['provider'],
    phrases: 'babysitter, sitter, nanny, childminder, au pair',
  },
  { category: 'children', markers: ['generic'], phrases: 'kid, baby, toddler, children' },
  {
    category: 'pets',
    markers: ['dominant'],
    phrases: `
      dog food, cat food, pet food, kibble, litter, cat litter, kitty litter, dog treats,
      cat treats, dog toy, cat toy, chew toy, leash, collar, flea, heartworm, grooming, kennel,
      boarding, doggy daycare, dog daycare, pet store, pet insurance, scratching post, cat tree,
      bird seed, fish food, dog bed, pet supplies, for the dog, for the cat, for my dog,
      for my cat, for the puppy, for the kitten, dog's, cat's`,
  },
  {
    category: 'pets',
    markers: ['dominant', 'provider'],
    phrases: 'vet, veterinarian, groomer, dog walker, pet sitter, dog sitter, cat sitter',
  },
  {
    category: 'pets',
    markers: ['generic'],
    phrases: 'dog, cat, puppy, kitten, pet, pup, hamster, rabbit, bunny',
  },
  {
    category: 'tax_payment',
    markers: ['dominant'],
    phrases: `
      tax, property tax, income tax, council tax, road tax, estimated tax, quarterly taxes,
      tax bill, vat, stamp duty, customs duty, car registration, vehicle registration`,
  },
  {
    category: 'fees',
    markers: ['dominant'],
    phrases: `
      a fine, the fine, parking ticket, speeding ticket, traffic ticket, red light ticket,
      parking fine, speeding fine, library fine, penalty, citation, overdraft, overdraft fee,
      late fee, atm fee, bank fee, bank charge, annual fee, card fee, foreign transaction fee,
      wire fee, transfer fee, account fee, monthly fee, service fee, cancellation fee,
      interest charge, credit card interest, finance charge, notary, impound, speeding, towed,
      processing fee, application fee`,
  },
  { category: 'fees', markers: ['generic'], phrases: 'fee, fine, charge, dmv, license' },
  {
    category: 'other_expense',
    phrases: `
      dry cleaning, laundry, laundromat, postage, stamps, shipping, post office, cigarettes,
      cigs, smokes, vape, tobacco, printing, photocopies, key copy, alterations, shoe repair,
      misc, miscellaneous`,
  },
  {
    category: 'other_expense',
    markers: ['provider'],
    phrases: 'dry cleaner, tailor, cobbler, lawyer, attorney, accountant',
  },
  {
    category: 'shopping',
    markers: ['generic', 'merchant'],
    phrases: 'target, ross, marketplace, facebook marketplace, craigslist',
  },
  { category: 'clothing', markers: ['merchant'], phrases: 'the gap' },
  { category: 'flights', markers: ['merchant'], phrases: 'united' },
  { category: 'groceries', markers: ['merchant'], phrases: 'aldi' },
];
