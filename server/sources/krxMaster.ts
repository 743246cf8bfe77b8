import { z } from 'zod';
import type { SourceClient } from './http/sourceClient';

const MISSING_NAMES = ['', '-'];

const rowsSchema = z.array(
  z.object({ ISU_SRT_CD: z.string(), ISU_ENG_NM: z.string().trim().default('') }),
);

const MASTER_REPORTS = {
  stock: {
    form: { bld: 'dbms/MDC/STAT/standard/MDCSTAT01901', mktId: 'ALL' },
    schema: z.object({ OutBlock_1: rowsSchema.min(1) }).transform((body) => body.OutBlock_1),
  },
  etf: {
    form: { bld: 'dbms/MDC/STAT/standard/MDCSTAT04601' },
    schema: z.object({ output: rowsSchema }).transform((body) => body.output),
  },
};

/** Resolves to the English names in one master report, by code. */
export async function fetchMasterNames(
  client: SourceClient,
  report: keyof typeof MASTER_REPORTS,
): Promise<Map<string, string>> {
  const { form, schema } = MASTER_REPORTS[report];
  const rows = await client.fetchJson({
    path: '/comm/bldAttendant/getJsonData.cmd',
    form,
    headers: { Referer: `${client.baseUrl}/contents/MDC/MDI/outerLoader/index.cmd` },
    schemas: { 200: schema },
    priority: 'job',
  });
  const namedRows = rows.filter((row) => !MISSING_NAMES.includes(row.ISU_ENG_NM));
  return new Map(namedRows.map((row) => [row.ISU_SRT_CD, row.ISU_ENG_NM]));
}
