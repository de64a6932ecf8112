import { number, string } from 'yup';
import { COUNTRIES } from '../geo/countries';

/** The formatters throw for a time that is not a valid date. */
const MAX_TIME = Date.UTC(9999, 0);

export const timeSchema = number().min(0).max(MAX_TIME);

export const idSchema = string().required().max(500);

export const nameSchema = string().max(500);

export const latSchema = number().min(-90).max(90);

export const lonSchema = number().min(-180).max(180);

export const countryCodeSchema = string().test(
  code => !code || COUNTRIES.has(code),
);
