import { z } from 'zod';
import { noteField } from '../records/fields.js';
import { tripTextSchema } from '../records/trip.js';

export const observationFormSchema = z.object({ text: noteField });

export const saveFormSchema = tripTextSchema
  .pick({ title: true })
  .extend({ deviceId: z.string().nullable() });
