import type { WordGroup } from '../../lexicon/vocabulary.js';

export const ENGLISH_MONEY: WordGroup[] = [
  {
    currency: 'USD',
    phrases: `
      dollar, buck, us dollar, american dollar, dolar, dlls, bux, buckaroos, smackers, dollers,
      dolla, dollas`,
  },
  { currency: 'CAD', phrases: 'canadian dollar, canadian, loonie' },
  { currency: 'AUD', phrases: 'australian dollar, aussie dollar' },
  {
    currency: 'GBP',
    phrases: 'quid, pound, pound sterling, pounds sterling, sterling, british pound, nicker',
  },
  { currency: 'CHF', phrases: 'franc, swiss franc' },
  { currency: 'MXN', phrases: 'peso, mexican peso' },
  { currency: 'INR', phrases: 'rupee, rs, rs., rupees' },
  { currency: 'KRW', phrases: 'korean won' },
  { currency: 'SEK', phrases: 'kronor, swedish krona' },
  { currency: 'NOK', phrases: 'norwegian kroner' },
  { currency: 'DKK', phrases: 'danish kroner' },
  { currency: 'AED', phrases: 'dirham' },
  { currency: 'MAD', phrases: 'moroccan dirham' },
  { currency: 'RUB', phrases: 'ruble, rouble' },
  { currency: 'ZAR', phrases: 'rand' },
  { currency: 'VND', phrases: 'dong' },
  { currency: 'IDR', phrases: 'rupiah' },
  { currency: 'KWD', phrases: 'kuwaiti dinar' },
  { markers: ['subunit'], phrases: 'cent, ¢' },
  { currency: 'GBP', markers: ['subunit'], phrases: 'pence, p' },
  {
    markers: ['past', 'spend'],
    phrases: `
      paid, payed, spent, bought, purchased, ordered, booked, renewed, blew, shelled out,
      forked out, forked over, coughed up, splurged, splurged on, splashed out, treated myself,
      snagged, rented, hired, subscribed, signed up, topped up, reloaded, restocked, stocked up,
      settled, preordered, pre ordered, invested in, wasted, chipped in, pitched in, contributed,
      paid off, paid for, upgraded, had to pay, had to buy, ended up paying, ended up buying,
      ended up spending, did buy, did pay, did spend, went ahead, caved, pulled the trigger,
      swiped, prepaid, picked up the check, picked up the tab, picked up the bill, got the check,
      got the bill, got the tab, footed the bill, treated, grabbed the check, thrifted, copped,
      nabbed, scored a, grabbed myself, rebooked, reordered, refilled, gave in, ponied up,
      sprang for, sank, burned through, bunged, stumped up, splashed, lashed out, laid out,
      put down, parted with, doled out, dished out, ran up, racked up, walked out with,
      came out with, came away with, left with, ended up with, shouted, nipped in for,
      popped in for, squared up, settled up, paid up, tapped, chucked in, threw in, kicked in,
      went in on, stung for, got stung, got done for, out of pocket for, bet, staked, recharged,
      topped, covered, from me, out of me, off me, off of me`,
  },
  { markers: ['spend'], phrases: 'pay, buy, spend, paying, buying, spending, purchase, payment' },
  {
    markers: ['obtain', 'past'],
    phrases: `
      got, grabbed, picked up, took, dropped, put, replaced, fixed, repaired, added, loaded,
      ran me, did get, got myself, got me`,
  },
  {
    markers: ['cost'],
    phrases: 'cost, costing, for a total of, price, priced, damage, the damage, comes to',
  },
  {
    markers: ['cost', 'past'],
    phrases: `
      came to, came out to, came out at, came in at, totaled, totalled, set me back, set us back,
      cost me, cost us, ran me, added up to, ended up being, ended up costing, worked out to,
      down the drain, gone, went out, came out, went through, left my account, autopaid, autopay,
      lighter, poorer, out the door, cost a fortune, came in under, rang up, rang up at,
      walked out, rang up as, scanned at, turned out to be, ended up at, cleared`,
  },
  {
    markers: ['charge', 'past'],
    phrases: `
      charged, billed, debited, deducted, hit me with, took out, dinged me, fined, fined me,
      got charged, got hit with, got fined, was charged, slapped with, slapped me with,
      auto renewed`,
  },
  {
    markers: ['give', 'past'],
    phrases: `
      gave, sent, venmoed, venmo'd, zelled, zelle'd, wired, handed, slipped, gifted, lent,
      loaned, paypaled, cashapped, mailed, e transferred, etransferred, threw, chucked,
      forwarded, remitted, bank transferred, bacs'd, gpayed, floated`,
  },
  {
    markers: ['past', 'receive'],
    phrases: `
      received, recieved, earned, won, collected, credited, was credited, cashed, pocketed,
      inherited, paid me, paid us, paid out, got sent, was given, brought in, raked in, netted,
      banked, bagged, pulled in, took home, took in, got given, been given, was handed,
      landed me, nets me, came my way, paid into my account, went into my account,
      dropped into my account, in my account, in the bank, cash in hand, got tipped, tipped me,
      was awarded, awarded, accrued`,
  },
  {
    category: 'salary',
    markers: ['generic', 'past', 'receive'],
    phrases: 'got paid, was paid, been paid',
  },
  { markers: ['arrive', 'past'], phrases: 'came in, came through, hit my account, found' },
  {
    category: 'other_income',
    markers: ['dominant', 'past', 'sell'],
    phrases: `
      sold, resold, flipped, traded in, pawned, flogged, offloaded, scrapped, auctioned, hocked,
      got rid of`,
  },
  { markers: ['back'], phrases: 'back' },
  {
    markers: ['past', 'withdraw'],
    phrases: `
      withdrew, took out, pulled out, got out, drew out, cashed out, taken out, withdrawn`,
  },
  {
    markers: ['withdraw'],
    phrases: 'withdrawal, withdraw, atm, cash machine, cashpoint, atm withdrawal',
  },
  { markers: ['deposit', 'past'], phrases: 'deposited, paid in' },
  { markers: ['past', 'transfer'], phrases: 'transferred, transfered, moved, shifted, swept' },
  { markers: ['transfer'], phrases: 'transfer' },
  {
    accountKind: 'bank',
    markers: ['savings'],
    phrases: 'savings, savings account, saving account, emergency fund, isa, hysa',
  },
  {
    accountKind: 'bank',
    phrases: `
      bank, bank account, checking, checking account, chequing, current account, account, debit,
      debit card`,
  },
  { accountKind: 'card', phrases: 'card, credit card, visa, mastercard, amex, credit, cc' },
  { accountKind: 'cash', phrases: 'cash, wallet' },
  {
    markers: ['total'],
    phrases: `
      total, in total, altogether, all in, all together, all told, combined, grand total,
      for both, for all, for everything, for the lot, with tip, including tip, incl tip,
      tip included, with the tip, after tip, with tax, after tax, including tax,
      after the discount, after discount, after coupons, after insurance, out of pocket, final,
      both of us, the two of us, for us both, all of us, for the table, for the group,
      the whole lot, round trip`,
  },
  {
    markers: ['each'],
    phrases: `
      each, apiece, a piece, a pop, per person, pp, a head, per head, ea, per ticket, per night,
      a night, per session, per lesson, per unit, per bag, per box, per item`,
  },
  {
    markers: ['share'],
    phrases: `
      my share, my half, my part, my portion, my cut, my end, my side, mine was, mine came to,
      for me, my bit, my third`,
  },
  {
    markers: ['split'],
    phrases: `
      split, splitting, divided, went halves, went dutch, halfsies, shared the bill,
      shared the cost, halved, shared, went fifty fifty, 50/50, fifty fifty, divvied, divvied up,
      split evenly, each paid half`,
  },
  {
    markers: ['tip'],
    phrases: 'tip, tipped, gratuity, on top, waiter, waitress, for the driver, for the server',
  },
  {
    markers: ['former_price'],
    phrases: `
      instead of, marked, down from, reduced from, originally, regular price, normally, usually,
      retail, retails for, list price, listed at, was asking, asking, sticker price, full price,
      rather than, up from, worth, used to be, valued at`,
  },
  {
    markers: ['discount'],
    phrases: `
      off, discount, coupon, voucher, saved, saving, savings of, cheaper, more than, less than,
      markdown`,
  },
  {
    markers: ['balance'],
    phrases: `
      left, remaining, balance, left over, to my name, budget, limit, credit limit, net worth,
      debt, overdrawn, short`,
  },
  {
    markers: ['price_mention'],
    phrases: `
      quoted, quote, estimate, estimated, costs, going up, goes up, gone up, went up, going down,
      increasing, increased, raised, raising, rising, jumped to, sells for, goes for, going for,
      selling for, wants, offered, offer, charges, charging, is now, are now, now costs,
      too expensive, too pricey, too much, too steep, can't afford, afford, window shopping,
      browsed, browsing, looked at, tried on, checked prices, prices, heard, advertised,
      starts at, starting at, test drove, spotted, raise, seen one, seen some, seen a, saw one,
      they want, they're asking, they wanted, asking price, asking for, reckons, says it's,
      said it's, said it'd, says it'll, would be, priced at, on offer for, shot up, crept up,
      doubled, put the price, price of, cost of living, going rate, market value, valued,
      appraised, estimate of, ballpark, bid, tendered, invoiced, sent an invoice,
      sent the invoice, sent invoice, billed them, billed the client, outstanding,
      overdue invoice, unpaid invoice, is up to, is down to, nowadays, thought, figured, assumed,
      guessed, right now, currently, at the moment, are running, tag said, label said, sign said,
      was told`,
  },
  {
    // A fault that happened, and not a conditional.
    markers: ['past'],
    phrases: `
      wouldn't start, wouldn't charge, wouldn't turn on, wouldn't turn over, wouldn't boot,
      wouldn't open, wouldn't close, wouldn't lock, wouldn't drain, wouldn't flush, wouldn't stop`,
  },
  {
    markers: ['abandoned'],
    phrases: `
      changed my mind, talked myself out of it, talked myself out, decided against,
      decided not to, put it back, put them back, passed on it, i passed, hard pass, no thanks,
      no way, walked away, left it, left them, didn't buy, did not buy, didn't get it,
      didn't get them, didn't take it, didn't order, didn't book, didn't pay, haven't paid,
      not paid, unpaid, not buying, not paying, not worth it, skipped it, held off, holding off,
      said no, backed out, waived, declined, was free, for free, were free, free of charge,
      on the house, comped, haven't decided, can wait, will have to wait, not yet,
      haven't bought, bought nothing, didn't go through, turned it down, covered by insurance,
      insurance covered it, under warranty, sold out, out of stock, passed on, hard no,
      talked out of it, closed the tab, didn't go for it, didn't end up, never charged,
      no charge, didn't charge, let it go, resisted, maybe later, maybe next, not happening,
      too rich for me, on second thought, left empty handed, came to my senses, cancelled it,
      canceled it, cancelled the order, canceled the order, walked out empty, walked out without,
      left without, no chance, not a chance, nah, as if, dream on, you must be joking,
      they can keep it, jog on, gave it a miss, give it a miss, thought better of it, bottled it,
      chickened out, held back, kept my money, kept walking, stayed strong, didn't bother,
      not bothering, won't be, not for me, so no, i'll pass, too dear, went without,
      card declined, got declined, was declined, bounced, payment failed, waiting for a sale,
      waiting for it to drop, i'll wait, gonna wait, holding out, stayed in the cart,
      abandoned the cart, that's a no, it's a no, cancelled in time, canceled in time,
      not doing it, forget it, turned around and left, turned right around, walked right out,
      walked straight out, noped out`,
  },
  {
    markers: ['other_paid'],
    phrases: `
      his treat, her treat, their treat, on him, on her, on them, treated me, treated us,
      bought me, bought us, got me a, paid for me, paid for us, covered me, took me out,
      took us out, took me to, took us to, company paid, work paid, on the company, company card,
      corporate card, expensed, work covered, paid by, covered by, courtesy of,
      wouldn't let me pay, insisted on paying, wouldn't let me, refused to let me pay,
      wouldn't take my money, company covered, work pays, employer paid, on expenses,
      on the firm, gift from, present from, was a gift, paid the bill for me, spotted me,
      his shout, her shout, their shout, his round, her round, shouted me, shouted us, boss paid,
      on the boss, work's paying, company's paying, client paid for, paid for by, picked up by,
      on the nhs, bulk billed, medicare covered, insurance covered, insurance paid,
      insurance picked up, insurance took care of, medicare paid, warranty covered, plan covered,
      fully covered, was covered, company picked up, billed to the client, on the client's dime,
      on the company's dime, on his dime, on her dime, on his card, on her card, on their card,
      on his tab, on her tab, on their tab, his card, her card, on the client, on the agency,
      wasn't on me, not on me, didn't have to pay`,
  },
  {
    markers: ['self_paid'],
    phrases: 'my treat, on me, my round, my shout, at the register, at the till, at checkout',
  },
  {
    markers: ['limit'],
    phrases: `
      less than, under, at most, no more than, max, maximum, below, limit, cap, not more than`,
  },
  { markers: ['save'], phrases: 'save, put aside, set aside' },
  {
    markers: ['membership'],
    phrases: `
      membership, subscription, pass, renewal, dues, plan, renewed, signup, registration, annual,
      sub, entry, entry fee, sign up, enrollment, bib`,
  },
  {
    category: 'salary',
    phrases: `
      salary, paycheck, paycheque, pay check, payday, pay day, wage, payroll, bonus,
      direct deposit, overtime, overtime pay, my pay, stipend, pension, payslip, christmas bonus,
      holiday bonus, year end bonus, severance, back pay, take home, in tips, tips from,
      shift pay, tips, social security, pay stub, paystub, direct dep, pay came, pay hit,
      pay landed, my wages, annuity, 401k distribution, per diem, tip money, tip out, tipout,
      wages, pay packet, pay cheque, pay run, state pension, super payment, holiday pay,
      sick pay, maternity pay, shift allowance, night shift pay, pay's in, pay went in,
      pay is in, pay dropped, pay came in, weekly pay, monthly pay, takings, cut my check,
      my check came, got my check, check from work, work check, ot pay, double time, hazard pay,
      on call pay, campus job, part time job, summer job, work study, internship, day job,
      my job paid, ta pay, ra stipend, dasher pay`,
  },
  {
    category: 'freelance',
    phrases: `
      freelance, freelancing, side gig, side hustle, side job, side project, consulting,
      contract work, upwork, fiverr, royalties, royalty, honorarium, freelance gig, design work,
      photo shoot, photoshoot, commission piece, retainer, stripe payout, gumroad, etsy payout,
      etsy sale, adsense, sponsorship, sponsor, brand deal, gig pay, gig money, consulting fee,
      speaking fee, tutoring money, babysitting money, side work, cash job, handyman job,
      odd job, odd jobs, tutoring client, day rate, progress payment, final payment from,
      deposit from, dashing, doordashing, ubering, deliveries, rideshare earnings, commissions,
      twitch payout, stream donations, earnings`,
  },
  {
    category: 'freelance',
    markers: ['generic'],
    phrases: `
      gig, project, invoice, contract, article, proofreading, editing, translation, logo,
      website, design, shoot, commission`,
  },
  {
    category: 'refund',
    markers: ['dominant'],
    phrases: `
      refund, refunded, reimbursed, reimbursement, money back, paid me back, paid back by,
      repaid me, tax refund, rebate, chargeback, store credit, deposit back, credited back,
      expenses back, cashback, cash back, sent me back, gave me back, expenses claim,
      expense claim, claim paid, claim came, compensation, delay repay, overpayment, tax back,
      tax rebate, medicare rebate, price adjustment, goodwill credit, bond back`,
  },
  { category: 'refund', markers: ['generic'], phrases: 'return' },
  {
    category: 'investment',
    phrases: `
      dividend, interest, capital gain, savings interest, coupon payment, staking, yield,
      stock sale, interest payment, cd matured, matured, distribution, interest earned, vanguard,
      fidelity, robinhood, schwab, apy, cd interest, bond interest, rmd, ira distribution,
      royalty check`,
  },
  {
    category: 'investment',
    markers: ['generic'],
    phrases: 'stock, shares, crypto, bitcoin, etf, bond',
  },
  {
    category: 'gift_income',
    phrases: `
      birthday money, christmas money, gift money, cash gift, wedding money, pocket money from,
      inheritance`,
  },
  {
    category: 'other_income',
    phrases: `
      income, lottery win, winnings, prize, prize money, scholarship, unemployment,
      child benefit, rental income, tenant, garage sale, yard sale, stimulus, settlement, payout,
      child support came, tax credit, rent from, sublet income, bounty, jackpot, giveaway,
      financial aid, grant, allowance from, benefit, benefits, disability check,
      universal credit, centrelink, winter fuel payment, carer's allowance, child tax credit,
      student finance, maintenance loan, premium bonds, car boot, car boot sale, market stall,
      scrap metal, bottle return, lodger, airbnb payout, airbnb income, survey money, plasma,
      referral bonus, sign up bonus`,
  },
  { markers: ['measure'], phrases: 'pound' },
  {
    category: 'refund',
    markers: ['generic', 'past'],
    phrases: `
      returned, sent back, took back, sent it back, took it back, sent them back, took them back,
      exchanged`,
  },
  { markers: ['repayment'], phrases: 'paid off' },
  {
    accountKind: 'card',
    markers: ['repayment'],
    phrases: `
      credit card bill, credit card payment, card payment, card balance, credit card balance,
      card bill, visa bill, amex bill, paid my credit card, paid the credit card`,
  },
  {
    markers: ['each', 'unit_rate'],
    phrases: `
      a gallon, per gallon, a liter, a litre, per litre, per liter, per pound, per lb, a lb,
      a kilo, per kilo, per kg, /gal, /gallon, /lb, /kg, /l, per hour, /hr, /hour, /h, a pound,
      a yard, a foot, per foot, per mile`,
  },
  {
    markers: ['buy'],
    phrases: `
      bought, purchased, ordered, picked up, grabbed, got, snagged, copped, splurged on,
      treated myself`,
  },
  {
    markers: ['give'],
    phrases: `
      venmo, zelle, paypal, cashapp, cash app, e-transfer, etransfer, interac, wire, revolut,
      refunded, reimbursed, repaid`,
  },
  { currency: 'GBP', number: 5, phrases: 'fiver, a fiver' },
  { currency: 'GBP', number: 10, phrases: 'tenner, a tenner' },
  { currency: 'NZD', phrases: 'kiwi dollar, new zealand dollar, nz dollar' },
  { currency: 'SGD', phrases: 'singapore dollar, sing dollar' },
  { currency: 'HKD', phrases: 'hong kong dollar' },
  { currency: 'NGN', phrases: 'naira' },
  { currency: 'KES', phrases: 'kenyan shilling, ksh' },
  { currency: 'GHS', phrases: 'cedi' },
  { currency: 'PHP', phrases: 'philippine peso' },
  { currency: 'COP', phrases: 'colombian peso' },
  { currency: 'ARS', phrases: 'argentine peso' },
  { currency: 'CLP', phrases: 'chilean peso' },
  { currency: 'MYR', phrases: 'ringgit' },
  { currency: 'PEN', phrases: 'soles' },
  { currency: 'CRC', phrases: 'colones' },
  { currency: 'GTQ', phrases: 'quetzales' },
  { currency: 'ISK', phrases: 'icelandic krona, icelandic kronur' },
  { currency: 'EGP', phrases: 'egyptian pound' },
  { currency: 'RON', phrases: 'lei' },
  { currency: 'UAH', phrases: 'hryvnia' },
  { currency: 'SAR', phrases: 'riyal' },
  { markers: ['give', 'past', 'self_object'], phrases: 'transferred me, bunged me' },
  {
    category: 'refund',
    markers: ['dominant', 'past'],
    phrases: `
      refunded, reimbursed, credited back, paid me back, repaid me, sent me back, gave me back,
      squared up with me, settled up with me, came back to me, deposit came back,
      deposit returned, deposit refunded, deposit was returned, security deposit came back,
      security deposit back, security deposit returned, security deposit refunded`,
  },
  { markers: ['earn'], phrases: 'earned, netted, pulled in, brought in, raked in, took in' },
  { category: 'freelance', markers: ['generic', 'payer'], phrases: 'client, customer, homeowner' },
  { markers: ['earn', 'past'], phrases: 'made' },
  {
    category: 'other_income',
    markers: ['dominant'],
    phrases: `
      depop sale, vinted sale, ebay sale, poshmark sale, marketplace sale, sale of my, buyback,
      trade in, revenue, ad revenue, proceeds, profit, creator fund`,
  },
  {
    markers: ['discount', 'voucher'],
    phrases: `
      coupon, voucher, promo code, store voucher, gift card balance, minus, rewards, in points`,
  },
  { phrases: 'a check, a cheque' },
  { markers: ['negation'], phrases: 'no way, not a chance, no chance, not paying, not buying' },
  {
    category: 'restaurant',
    markers: ['generic'],
    phrases: `
      picked up the check, picked up the tab, got the check, got the tab, grabbed the check`,
  },
];
