/** Customers are found through an index of their text's fragments, and not by reading them all. */
export const format2 = (text: string): string[] => [
  `create table customer_fragments (
    fragment ${text} not null, "searchText" ${text} not null, primary key (fragment, "searchText"))`,
  `insert into customer_fragments
    with recursive rests (rest, "searchText") as (
      select "searchText", "searchText" from customers
      union all select substr(rest, 2), "searchText" from rests where length(rest) > 1)
    select substr(rest, 1, 16), "searchText" from rests where true on conflict do nothing`,
  `drop table customers`,
];
