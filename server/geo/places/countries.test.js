import { describe, expect, test } from 'vitest';
import { cases, indexOf } from './test-index.js';

const COUNTRIES = {
  'German and Dutch compounds': [
    (map) => {
      const vaduz = { city: 'Vaduz', postcode: '9490' };
      map.street('Landstrasse', [47.14, 9.52], ['5', '12'], vaduz);
      map.street('Plankner Straße', [47.141, 9.52], ['22'], vaduz);
      map.street('Mühlegasse', [47.142, 9.52], ['38'], vaduz);
      map.street('Straße des 17. Juni', [47.143, 9.52], ['17', '4'], vaduz);
      map.street('Kerkstraat', [47.3, 9.52], ['8'], { city: 'Delft', postcode: '2611GX' });
    },
    `Landstr. 5 => Landstrasse 5, 9490 Vaduz
    Land strasse 5 => Landstrasse 5, 9490 Vaduz
    Land-Str.5, FL-9490 Vaduz => Landstrasse 5, 9490 Vaduz
    Landstraße Nr. 5 => Landstrasse 5, 9490 Vaduz
    Landstrasse ٥ => Landstrasse 5, 9490 Vaduz
    Landstrasse 12/3 => Landstrasse 12/3, 9490 Vaduz
    Landstrasse 5 Top 2 => Top 2, Landstrasse 5, 9490 Vaduz
    Landstrasse, 9490 => Landstrasse, 9490 Vaduz ~
    planknerstr 22 => Plankner Straße 22, 9490 Vaduz
    Muehlegasse 38 => Mühlegasse 38, 9490 Vaduz
    muhleg. 38 => Mühlegasse 38, 9490 Vaduz
    Str. des 17. Juni 4 => Straße des 17. Juni 4, 9490 Vaduz
    Kerkstr 8, 2611 GX => Kerkstraat 8, 2611GX Delft
    Neuweg 7, 9490 Vaduz => Neuweg 7, 9490 Vaduz ~`,
  ],
  'French, with street relations': [
    (map) => {
      map.street("Rue de l'Église", [48.85, 2.35], ['12', '12 bis'], {
        city: 'Paris',
        postcode: '75015',
      });
      map.street('Boulevard Saint-Michel', [48.851, 2.35]);
      const house = {
        type: 'node',
        role: 'house',
        ref: map.house([48.851, 2.351], { housenumber: '7' }),
      };
      map.relation([house], { type: 'associatedStreet', name: 'Boulevard Saint-Michel' });
    },
    `12 rue de l'eglise => 12 Rue de l'Église, 75015 Paris
    12bis r. Eglise, Paris => 12 bis Rue de l'Église, 75015 Paris
    12 ter rue de l'Église => 12 ter Rue de l'Église, Paris ~
    7 bd St Michel => 7 Boulevard Saint-Michel, Paris`,
  ],
  'Portuguese, with no towns at all': [
    (map) => {
      map.street('Rua 31 de Janeiro', [41.14, -8.61], ['10', '31']);
      map.street('Avenida da Boavista', [41.15, -8.61], ['1000']);
      map.street('Rua do Porto', [41.16, -8.61], ['4000']);
      map.street('Praça Dom João I', [41.17, -8.61], ['2']);
    },
    `rua 31 de janeiro 10 => Rua 31 de Janeiro 10
    R. 31 Janeiro, 31 => Rua 31 de Janeiro 31
    rua 31 de janeiro => Rua 31 de Janeiro ~
    av boavista nº 1000 => Avenida da Boavista 1000
    Av. da Boavista, 1000, 3º Esq, 4100-113 Porto => 3º Esq, Avenida da Boavista 1000, 4100-113 Porto
    Avenida da Boavista 1000 Porto => Avenida da Boavista 1000, Porto
    praca d. joao I 2 => Praça Dom João I 2`,
  ],
  Russian: [
    (map) => {
      const moscow = { city: 'Москва' };
      map.street('улица Академика Королёва', [55.82, 37.6], ['8 с2', '17А к1', '29/16'], moscow);
      map.street('3-я Новоостанкинская улица', [55.821, 37.6], ['3', '15'], moscow);
    },
    `ул. Ак. Королева, д. 8, стр. 2 => улица Академика Королёва 8 с2, Москва
    г. Москва, Королёва 17а корп. 1, кв. 5 => кв. 5, улица Академика Королёва 17А к1, Москва
    королева 17Aк1 => улица Академика Королёва 17А к1, Москва
    Каролева 29/16 => улица Академика Королёва 29/16, Москва
    ulitsa Akademika Koroleva 8c2 => улица Академика Королёва 8 с2, Москва
    3-я Новоостанкинская 15 => 3-я Новоостанкинская улица 15, Москва
    Москва, ул. Новая, 5 => Москва, ул. Новая, 5 ~`,
  ],
  'Chinese, Japanese, Korean, Arabic and Hindi': [
    (map) => {
      map.street('建国路', [39.9, 116.4], ['88', '90号'], { city: '北京市', district: '朝阳区' });
      const block = {
        province: '東京都',
        city: '渋谷区',
        quarter: '神南',
        neighbourhood: '一丁目',
      };
      map.house([35.66, 139.7], { ...block, block_number: '2', housenumber: '3' });
      map.street('테헤란로', [37.5, 127.03], ['152'], { city: '서울' });
      map.street('شارع الأميرة', [30.04, 31.23], ['١٥'], { city: 'القاهرة' });
      map.street('महात्मा गांधी मार्ग', [28.6, 77.2], ['24'], { city: 'दिल्ली' });
    },
    `北京市朝阳区建国路88号 => 建国路 88, 北京市
    建国路90 => 建国路 90号, 北京市
    建国 => 建国路, 北京市 ~
    北京市新华路5号 => 北京市新华路5号 ~
    東京都渋谷区神南1-2-3 => 神南一丁目 2-3, 渋谷区
    神南１丁目２番３号 => 神南一丁目 2-3, 渋谷区
    서울 테헤란로 152 => 테헤란로 152, 서울
    15 شارع الاميره => شارع الأميرة ١٥, القاهرة
    २४ महात्मा गांधी => महात्मा गांधी मार्ग 24, दिल्ली`,
  ],
  'houses by place or on interpolation lines, and towns from their surroundings': [
    (map) => {
      map.node([50, 14], { place: 'village', name: 'Lhota' });
      map.house([50, 14.001], { place: 'Lhota', housenumber: '27' });
      map.street('Dlouhá', [50.001, 14], ['731/33']);
      map.house([50.001, 14.002], { street: 'Dlouhá', housenumber: '612/4', streetnumber: '4' });
      const ends = ['2', '10'].map((housenumber, at) =>
        map.house([50.002, 14 + at / 100], { housenumber }),
      );
      map.way(ends, { 'addr:interpolation': 'even', 'addr:street': 'Krátká' });

      map.street('Dlouhá', [50.5, 14], ['1']);
      const corners = [0, 1, 3, 2].map((bits) =>
        map.node([50.4 + (bits >> 1) / 5, 13.9 + (bits & 1) / 5]),
      );
      const edge = { type: 'way', role: 'outer', ref: map.way([...corners, corners[0]]) };
      map.relation([edge], {
        type: 'boundary',
        boundary: 'administrative',
        admin_level: '8',
        name: 'Újezd',
      });
    },
    `Lhota 27 => Lhota 27, Lhota
    dlouha 731/33 => Dlouhá 731/33, Lhota
    dlouha 4 => Dlouhá 4, Lhota
    kratka 10 => Krátká 10, Lhota
    kratka 6 => Krátká 6, Lhota ~
    dlouha 1 ujezd => Dlouhá 1, Újezd
    ujezd => Újezd ~`,
  ],
};

describe.each(Object.entries(COUNTRIES))('%s', async (_name, [draw, table]) => {
  const { first } = await indexOf(draw);
  test.each(cases(table))('%s', (typed, expected) => expect(first(typed)).toBe(expected));
});
