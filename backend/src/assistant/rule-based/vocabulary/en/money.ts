import type { WordGroup } from '../../lexicon/vocabulary.js';

export const ENGLISH_MONEY: WordGroup[] = [
  {
    currency: 'USD',
    phrases: `
      dollar, buck, us dollar, american dollar, dolar, dlls, bux, buckaroos, smackers, dollers`,
  },
  { currency: 'CAD', phrases: 'canadian dollar, canadian, loonie' },
  { currency: 'AUD', phrases: 'australian dollar, aussie dollar' },
  {
    currency: 'GBP',
    phrases: 'quid, pound, pound sterling, pounds sterling, sterling, british pound',
  },
  { currency: 'CHF', phrases: 'franc, swiss franc' },
  { currency: 'MXN', phrases: 'peso, mexican peso' },
  { currency: 'INR', phrases: 'rupee' },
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
  { currency: 'GBP', markers: ['subunit'], phrases: 'pence' },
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
      got the bill, got the tab, covered, footed the bill, treated, grabbed the check, thrifted,
      copped, nabbed, scored a, grabbed myself, rebooked, reordered, refilled, gave in,
      ponied up, sprang for, sank, burned through`,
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
      down the drain, gone, went out, came out, went through, left my account, autopaid, autopay`,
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
      loaned, paypaled, cashapped, mailed, e transferred, etransferred, threw`,
  },
  {
    markers: ['past', 'receive'],
    phrases: `
      received, recieved, earned, won, collected, credited, was credited, cashed, pocketed,
      inherited, paid me, paid us, paid out, got sent, was given, brought in, raked in, netted,
      cleared`,
  },
  {
    category: 'salary',
    markers: ['generic', 'past', 'receive'],
    phrases: 'got paid, was paid, been paid',
  },
  { markers: ['arrive', 'past'], phrases: 'came in, came through, hit my account, made, found' },
  {
    category: 'other_income',
    markers: ['dominant', 'past', 'sell'],
    phrases: 'sold, resold, flipped, traded in, pawned',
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
      after the discount, after discount, after coupons, after insurance, out of pocket, final`,
  },
  {
    markers: ['each'],
    phrases: `
      each, apiece, a piece, a pop, per person, pp, a head, per head, ea, per ticket, per night,
      a night`,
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
      shared the cost`,
  },
  { markers: ['tip'], phrases: 'tip, tipped, gratuity' },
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
      starts at, starting at, test drove, spotted, raise`,
  },
  {
    markers: ['abandoned'],
    phrases: `
      changed my mind, talked myself out of it, talked myself out, decided against,
      decided not to, put it back, put them back, passed on it, i passed, hard pass, no thanks,
      no way, walked away, walked out, left it, left them, didn't buy, did not buy,
      didn't get it, didn't get them, didn't take it, didn't order, didn't book, didn't pay,
      haven't paid, not paid, unpaid, not buying, not paying, not worth it, skipped it, held off,
      holding off, said no, backed out, waived, declined, was free, for free, were free,
      free of charge, on the house, comped, haven't decided, can wait, will have to wait,
      not yet, haven't bought, bought nothing, didn't go through, turned it down,
      covered by insurance, insurance covered it, under warranty, sold out, out of stock,
      passed on, hard no, talked out of it, closed the tab, didn't go for it, didn't end up,
      never charged, no charge, didn't charge, let it go, resisted, maybe later, maybe next,
      not happening, too rich for me, on second thought, left empty handed, came to my senses,
      cancelled it, canceled it, cancelled the order, canceled the order`,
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
      on the firm, gift from, present from, was a gift, gifted me, paid the bill for me,
      spotted me`,
  },
  { markers: ['self_paid'], phrases: 'my treat, on me, my round, my shout' },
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
      sub`,
  },
  {
    category: 'salary',
    phrases: `
      salary, paycheck, paycheque, pay check, payday, pay day, wage, payroll, bonus,
      direct deposit, overtime, overtime pay, my pay, commission, stipend, pension, payslip,
      christmas bonus, holiday bonus, year end bonus, severance, back pay, take home, in tips,
      tips from, shift pay, tips, social security, pay stub, paystub, direct dep, pay came,
      pay hit, pay landed, my wages, annuity, 401k distribution, per diem, tip money, tip out,
      tipout`,
  },
  {
    category: 'freelance',
    phrases: `
      freelance, freelancing, client, side gig, side hustle, side job, side project, consulting,
      contract work, upwork, fiverr, royalties, royalty, honorarium, freelance gig, design work,
      photo shoot, photoshoot, commission piece, retainer, stripe payout, gumroad, etsy payout,
      etsy sale, adsense, sponsorship, sponsor, brand deal, gig pay, gig money, consulting fee,
      speaking fee, tutoring money, babysitting money`,
  },
  { category: 'freelance', markers: ['generic'], phrases: 'invoice, gig, project' },
  {
    category: 'refund',
    markers: ['dominant'],
    phrases: `
      refund, refunded, reimbursed, reimbursement, money back, paid me back, paid back by,
      repaid me, tax refund, rebate, chargeback, store credit, deposit back, credited back,
      expenses back, cashback, cash back, sent me back, gave me back`,
  },
  { category: 'refund', markers: ['generic'], phrases: 'return' },
  {
    category: 'investment',
    phrases: `
      dividend, interest, capital gain, savings interest, coupon payment, staking, yield,
      stock sale, interest payment, cd matured, matured, distribution, interest earned, vanguard,
      fidelity, robinhood, schwab, apy`,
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
      financial aid, grant, allowance from, benefit, benefits, disability check`,
  },
  { markers: ['measure'], phrases: 'pound' },
  { category: 'refund', markers: ['generic', 'past'], phrases: 'returned, sent back, took back' },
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
      a kilo, per kilo, per kg, /gal, /gallon, /lb, /kg, /l, per hour, /hr, /hour, /h`,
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
      venmo, zelle, paypal, cashapp, cash app, e-transfer, etransfer, interac, wire, revolut`,
  },
];
