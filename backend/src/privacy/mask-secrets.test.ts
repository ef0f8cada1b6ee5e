import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { maskSecrets } from './mask-secrets.js';

describe('maskSecrets', () => {
  it.each([
    ['my card number is 4111…', '4111'],
    ['paid with 4111 1111 1111 1111 today', '4111 1111 1111 1111'],
    ['4242-4242-4242-4242', '4242-4242-4242-4242'],
    ['5555 5555 5555 4444 45,90 €', '5555 5555 5555 4444'],
    ['amex 3782 822463 10005', '3782 822463 10005'],
    ['the card ending in 9876 is blocked', '9876'],
    ['save $500 a month into account 0001 2345 6789', '0001 2345 6789'],
    ['IBAN GB82 WEST 1234 5698 7654 32 for rent', 'GB82 WEST 1234 5698 7654 32'],
    ['200 € sur le FR14 2004 1010 0505 0001 3M02 606', 'FR14 2004 1010 0505 0001 3M02 606'],
    ['TR330006100519786457841326 hesabına 500 TL', 'TR330006100519786457841326'],
    ['SSN 078-05-1120', '078-05-1120'],
    ['numéro de sécu 2 69 05 49 588 157 80 à donner', '2 69 05 49 588 157 80'],
    ['TC kimlik numaram 10000000146', '10000000146'],
    ['passport C03005988 expires in June', 'C03005988'],
    ["mon passeport c'est le EH482913", 'EH482913'],
    ['registre national 51.03.12-123.45', '51.03.12-123.45'],
    ['4821 ile biten kartım', '4821'],
    ['the PIN for my debit card is 4821', '4821'],
    ["mon code de carte bleue, c'est 4821", '4821'],
    ['KARTIMIN ŞİFRESİ 4821', '4821'],
    ['I use the password hunter2 for my bank', 'hunter2'],
    ['my wifi password is sunflower', 'sunflower'],
    ['password: "correct horse battery"', 'correct horse battery'],
    ["mon mot de passe c'est Soleil!2024", 'Soleil!2024'],
    ['her yerde aynı şifreyi kullanıyorum: qwerty123', 'qwerty123'],
    ['şifrem kelebek', 'kelebek'],
  ])('masks only the secret in "%s"', (text, secret) => {
    expect(maskSecrets(text)).toBe(text.replace(secret, '•'.repeat(secret.length)));
  });

  it.each([
    'araba 1 250 000 TL',
    'kira 18.000',
    'ev 125000000 TL',
    'sold the flat for 150000000',
    'loyer 1\u202f250,40 par carte',
    'paid by card 1200',
    'moved to savings account 12 500 000',
    'passport 130, photos 15',
    'dentist on 2026-12-16 18:30, back on 16.12.2026 or 16/12/2026',
    'walked 12500 steps',
    'quotes were 1200 1450 1899 2100',
    'coffee 4 12 18 250 36 7',
    'steps this week 8421 9312 10233 7654',
    'forgot my password, lunch 1200',
    'şifremi unuttum, market 1200',
    'password manager 3600',
    'rolling pin 450',
    'forgot my pin and rent is 1200',
    'reset my password then taxi 250tl at 18h30',
    'my password is too weak',
  ])('leaves "%s" unchanged', (text) => {
    expect(maskSecrets(text)).toBe(text);
  });

  it('keeps the length of any text', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 400 }),
        (text) => maskSecrets(text).length === text.length,
      ),
      { seed: 1 },
    );
  });
});
