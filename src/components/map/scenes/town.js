import { areas, disc, lines, stamps, WHOLE_MAP } from "./shapes";

const HIGH_STREET = "M-4 82L112 72L260 78M104 -4L112 72L122 196";
const STREETS =
  "M-4 34L107 26L176 28M50 -4L58 77L66 196M-4 128L116 120L260 124M172 -4L176 75L178 122M-4 170L119 164";
const RAILWAY = lines("22,-4 16,70 24,130 36,196");

export const town = {
  title: "A plan of a town",
  places: {
    Station: [28, 98],
    School: [36, 56],
    Library: [84, 96],
    Market: [144, 54],
    Museum: [148, 98],
    Park: [208, 58],
    Hospital: [211, 100],
  },
  layers: [
    ["land", WHOLE_MAP],
    ["houses", HIGH_STREET + STREETS],
    ["grass", "M181 -4H260V73L181 70zM124 127L260 130V196H128z"],
    ["paving", "M117 41L170 42L171 68L118 66z"],
    ["water", areas("190,20 204,10 218,18 214,34 196,36")],
    ["river", lines("262,142 224,146 196,172 150,160 124,178 100,200")],
    ["footpath", lines("181,62 206,56 228,46 256,50", "126,140 160,140 190,152 214,132")],
    [
      "tree",
      stamps(
        disc(4),
        "188,6 190,46 226,62 238,58 248,64 226,36 248,40 140,148 176,134 226,172 238,164 246,180 214,184 168,182",
      ),
    ],
    ["street", STREETS],
    ["highStreet", HIGH_STREET],
    ["railway", RAILWAY],
    [
      "roof",
      "M23 88l10 -1l2 23l-10 1zM26 46l22 -2l2 22l-8 1l-1 -7l-14 1zM73 88l24 -2l1 18l-24 2zM134 88h28v20h-8v-5h-12v5h-8zM196 90h32v9h-8v12h-16v-12h-8z",
    ],
    ["building", stamps("h6v4h-6z", "123,47 123,57 133,59 151,59 160,48 160,58")],
  ],
};
