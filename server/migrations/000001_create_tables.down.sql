DROP TABLE change_results, transactions, house_rules, rewards, tasks, children, members, families, sessions, parents;
