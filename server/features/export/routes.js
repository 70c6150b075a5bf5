export async function ownerRoutes(app, { services }) {
  for (const table of ['customers', 'jobs']) {
    app.get(
      `/export/${table}.csv`,
      { schema: { summary: `All ${table}, as CSV` } },
      ({ business }, reply) =>
        reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${table}.csv"`)
          .send(services.export[table](business)),
    );
  }
}
