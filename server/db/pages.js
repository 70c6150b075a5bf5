const PAGE_SIZE = 200;

/** The next rows in order of age, after the row `last`; from the start if there is none. */
export const pageAfter = (query, last) =>
  query
    .selectAll()
    .$if(Boolean(last), (rest) =>
      rest
        .where('createdAt', '>=', last.createdAt)
        .where((eb) => eb('createdAt', '>', last.createdAt).or('id', '>', last.id)),
    )
    .orderBy('createdAt')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();

/** Each page of `readAfter(last)` in turn, so that memory stays flat and other work gets its turn. */
export async function* allPages(readAfter) {
  for (let page = await readAfter(); page.length; page = await readAfter(page.at(-1))) yield page;
}
