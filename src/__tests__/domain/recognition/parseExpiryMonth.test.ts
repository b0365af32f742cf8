import { parseExpiryMonth } from '../../../domain/recognition/parseExpiryMonth';

const NOW = new Date(2026, 5, 15);
const SMALL_PRINT = Array<string>(12).fill('Protect from heat');

describe('parseExpiryMonth', () => {
  describe('formats', () => {
    it.each([
      ['04/2028', '2028-04'],
      ['7/2028', '2028-07'],
      ['04-2028', '2028-04'],
      ['11. 2021', '2021-11'],
      ['05 2028', '2028-05'],
      ['2028-05', '2028-05'],
      ['2028.05', '2028-05'],
      ['2028. 11', '2028-11'],
      ['2028 05', '2028-05'],
      ['2004-6', '2004-06'],
      ['2028年5月', '2028-05'],
      ['２０２８．０５', '2028-05'],
      ['2028–05', '2028-05'],
      ['SEP 1978', '1978-09'],
      ['JLY 2004', '2004-07'],
      ['März 1985', '1985-03'],
      ['OKT. 2028', '2028-10'],
      ['1999 FEB', '1999-02'],
      ['D052028', '2028-05'],
      ['2231 014 05/2028', '2028-05'],
      ['2003-2 471130', '2003-02'],
    ])('reads the unlabelled date "%s"', (line, expected) => {
      expect(parseExpiryMonth([line], NOW)).toBe(expected);
    });

    describe.each([
      ['20285', '2028-05'],
      ['202811', '2028-11'],
      ['052028', '2028-05'],
      ['20280531', '2028-05'],
      ['2028-05-31', '2028-05'],
      ['01.05.2028', '2028-05'],
      ['31/05/2028', '2028-05'],
      ['05/31/2028', '2028-05'],
      ['31-MAY-2028', '2028-05'],
      ['May 31, 2028', '2028-05'],
      ['09/91', '1991-09'],
      ['05/28', '2028-05'],
      ['91-09', '1991-09'],
      ['SEP 78', '1978-09'],
      ['II-1989', '1989-02'],
    ])('the code-like date "%s"', (line, expected) => {
      it('is read under a label', () => {
        expect(parseExpiryMonth(['Develop before', line], NOW)).toBe(expected);
      });

      it('is ignored without a label', () => {
        expect(parseExpiryMonth([line], NOW)).toBeNull();
      });
    });

    it('ignores a date whose day and month can be exchanged', () => {
      expect(parseExpiryMonth(['EXP 05/06/2028'], NOW)).toBeNull();
    });

    it.each([
      '36 EXP',
      'EXP 24',
      '24 EXP 11/25',
      'ISO 200/24°',
      'Q/AB 03-2021',
      '© 2023',
      '© Acme 03/2019',
      'Rev. 03/2019',
      'Emul. No. 2011-12',
      'BN. 412 06 11 2022',
      '1/2000',
      'ISO 9001-2015',
      'Tel. 03-2011-4455',
    ])('finds no date in "%s"', (line) => {
      expect(parseExpiryMonth([line], NOW)).toBeNull();
    });
  });

  describe('misreads', () => {
    it.each([
      ['l1/2028', '2028-11'],
      ['EXP II/2028', '2028-11'],
      ['I0/2028', '2028-10'],
      ['0|/2028', '2028-01'],
      ['O5/2O28', '2028-05'],
      ['03/198!', '1981-03'],
      ['40/2028', '2028-10'],
      ['0572028', '2028-05'],
      ['|05/2028|', '2028-05'],
      ['SEF 1978', '1978-09'],
      ['0CT 1978', '1978-10'],
      ['JUI 1978', '1978-07'],
    ])('corrects "%s"', (line, expected) => {
      expect(parseExpiryMonth([line], NOW)).toBe(expected);
    });

    it('ignores a misread name that fits two months', () => {
      expect(parseExpiryMonth(['MAX 1998'], NOW)).toBeNull();
    });

    it('reads "II" before a recent year as 11, not as a Roman numeral', () => {
      expect(parseExpiryMonth(['EXP II 2028'], NOW)).toBe('2028-11');
    });

    it('ignores a truncated year', () => {
      expect(parseExpiryMonth(['EXP 05/20'], NOW)).toBeNull();
    });

    it('returns null when two readings of a date disagree', () => {
      expect(parseExpiryMonth(['03/2028', '08/2028'], NOW)).toBeNull();
    });

    it('ignores an unlabelled year beyond any shelf life on a whole box', () => {
      expect(parseExpiryMonth([...SMALL_PRINT, '05/2038'], NOW)).toBeNull();
    });
  });

  describe('labels', () => {
    it.each([
      'EXP',
      'Exp. date:',
      'USE BEFORE',
      'Développer avant',
      'Zu entwickeln bis',
      '有效期',
      '有効期限',
    ])('prefers the date after "%s" to an unlabelled one', (label) => {
      expect(parseExpiryMonth(['11/2029', `${label} 2026-08`], NOW)).toBe('2026-08');
    });

    it('accepts a label on the line after the date', () => {
      expect(parseExpiryMonth(['20285', 'Process before'], NOW)).toBe('2028-05');
    });

    it('accepts a label that continues on the line of the date', () => {
      expect(parseExpiryMonth(['Process Before', 'Date: 05. 2028'], NOW)).toBe('2028-05');
    });

    it('accepts a batch number between the label and the date', () => {
      const lines = ['11/2029', ...SMALL_PRINT, 'Process before', '4410', '05/2028'];

      expect(parseExpiryMonth(lines, NOW)).toBe('2028-05');
    });

    it('does not take the month after "EXP" for an exposure count', () => {
      expect(parseExpiryMonth(['EXP 12 2028'], NOW)).toBe('2028-12');
    });

    it('does not take an exposure count on two lines for a label', () => {
      expect(parseExpiryMonth(['36', 'EXP', '11/25'], NOW)).toBeNull();
    });
  });

  describe('production dates', () => {
    it.each([
      [['MFG 05/2025']],
      [['Manufactured: May 2025']],
      [['Made in 05/2025']],
      [['Production 2025-05']],
      [['生产日期:2025年5月']],
      [['Spool date', '2025-05']],
      [['05/2025', 'Date of manufacture']],
      [['Production date', ...SMALL_PRINT, '05/2025']],
      [['pred.date: 05/2025']],
      [['EXP', 'Prod. date: 05/2025']],
      [['EXP --/-- MFG 05/2025']],
      [['生产日期', '有效期', '2025-05-01']],
    ])('never returns the production date of %j', (lines) => {
      expect(parseExpiryMonth(lines, NOW)).toBeNull();
    });

    it.each([
      [['MFG 05/2025 EXP 05/2028']],
      [['EXP 05/2028 MFG 05/2025']],
      [['MFG/EXP 05/2025 05/2028']],
      [['MFG 05/2025', '05/2028']],
      [['Prod. date', 'Exp. date', '05/2025', '05/2028']],
      [['05/2025', 'Prod. date', '05/2028', 'Exp. date']],
      [['Prod. date', 'Exp. date 05/2028']],
      [['05/2025', '05/2028']],
    ])('selects the expiry of %j', (lines) => {
      expect(parseExpiryMonth(lines, NOW)).toBe('2028-05');
    });

    it.each(['Manufactured by Acme', 'Made in Japan', 'if defective in manufacture'])(
      'does not take "%s" for a production label',
      (line) => {
        expect(parseExpiryMonth([line, '05/2028'], NOW)).toBe('2028-05');
      },
    );

    it('reads a date after the country of origin', () => {
      expect(parseExpiryMonth(['Made in GDR 2028.05'], NOW)).toBe('2028-05');
    });
  });

  describe('range', () => {
    it.each(['1950-01', '2041-06'])('accepts the limit %s', (month) => {
      expect(parseExpiryMonth([month], NOW)).toBe(month);
    });

    it.each(['1949-12', '2041-07'])('rejects %s', (month) => {
      expect(parseExpiryMonth([`EXP ${month}`], NOW)).toBeNull();
    });
  });
});
