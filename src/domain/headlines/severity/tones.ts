/** On GDELT's scale, where lower is more negative. */
export const TONES = {
  massCasualty: -7,
  deadly: -5,
  incident: -3,
  development: -1,
  commentary: 1,
};

export const MIN_MASS_CASUALTY_COUNT = 10;
