-- Invented records as release 1.0.0 stored them, without the bundled regions. Never edit them.
INSERT INTO public.properties VALUES
	(1, 'apartment', '가람마을', '1168010600', '11680', '서울특별시 강남구 대치동 901', NULL, '901', '가람로 12', false, '{}', 2005, 480, 37.4976, 127.0655),
	(2, 'commercial', '한결빌딩', '1168010600', '11680', '서울특별시 강남구 대치동 901-3', NULL, '901-3', NULL, false, '{}', 2005, NULL, NULL, NULL);
INSERT INTO public.users VALUES
	(1, 'buyer@example.com', 'scrypt$16384$8$5$i7MflvajKkCs8357fK_Juw$env3c56FC8D3dpvFH4P2OQ_WAmqD91x_yf5uQg56qRM', '2027-01-07 02:37:51.757+00');
INSERT INTO public.alerts VALUES
	(1, 1, 1, 7, '{"kind": "deal", "floor": 3, "price": 101000, "areaM2": 84.97, "dealDate": "2025-04-25", "dealKind": "sale", "monthlyRent": null}', false, '2027-01-07 02:37:52.108799+00');
INSERT INTO public.announced_prices VALUES
	(1, 84, 2026, 152000);
INSERT INTO public.attempt_counts VALUES
	('6WkuuidFRgE3-9D7UhUHvJKX6RlFW0C-fiU6u8lTx6A', 1, '2027-01-07 02:52:51.534+00'),
	('t8M3XtPuGlSPbq1i6LFgCZcf67ZBtzTPuQHN8KQqM0U', 1, '2027-01-07 02:52:51.792+00'),
	('ufYe4AQELLRDjY_2UGpAWc28ctzJQ132MqjqJMAaqqk', 1, '2027-01-07 02:52:51.792+00');
INSERT INTO public.auction_registries VALUES
	('서울중앙지방법원', '2030타경101', 1, '[{"item": "근저당권", "kind": "mortgage", "amount": 60000, "holder": "가람은행", "survives": null, "receiptNo": 5120, "registeredOn": "2026-05-10", "wholeProperty": null, "claimedPayment": null}]');
INSERT INTO public.auction_tenants VALUES
	('서울중앙지방법원', '2030타경101', 1, '[{"amount": 30000, "holder": "김○○", "survives": null, "settledOn": "2026-05-10", "stampedOn": "2026-05-10", "claimedPayment": true}]');
INSERT INTO public.auctions VALUES
	(1, '서울중앙지방법원', '2030타경101', 1, 'apartment', '1168010600', '서울특별시 강남구 대치동', '901', '가람마을', 84.97, 7, 100000, 80000, '2030-09-10', 2, 'scheduled', NULL);
INSERT INTO public.audit_entries VALUES
	(1, 'POST /admin/imports', '{"query":{"name":"sales.csv","asOf":"2025-07-01","refresh":true}}', '127.0.0.1', 'done', '{"id":"1","name":"sales.csv","kind":"deals","added":4,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:50.79499+00'),
	(2, 'POST /admin/imports', '{"query":{"name":"leases.csv","asOf":"2025-07-01","refresh":true}}', '127.0.0.1', 'done', '{"id":"2","name":"leases.csv","kind":"deals","added":2,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:51.220532+00'),
	(3, 'PATCH /admin/deals/:id', '{"params":{"id":4},"body":{"price":103000}}', '127.0.0.1', 'done', '{"before":{"id":"4","propertyId":"1","kind":"sale","dealDate":"2025-04-20","areaM2":84.97,"floor":7,"price":10300,"monthlyRent":null,"cancelled":false},"deal":{"id":"4","propertyId":"1","kind":"sale","dealDate":"2025-04-20","areaM2":84.97,"floor":7,"price":103000,"monthlyRent":null,"cancelled":false}}', '2027-01-07 02:37:51.811942+00'),
	(4, 'POST /admin/deals', '{"body":{"kind":"sale","dealDate":"2025-04-25","areaM2":84.97,"floor":3,"price":101000,"propertyId":1}}', '127.0.0.1', 'done', '{"deal":{"id":"7","propertyId":"1","kind":"sale","dealDate":"2025-04-25","areaM2":84.97,"floor":3,"price":101000,"monthlyRent":null,"cancelled":false},"added":true}', '2027-01-07 02:37:52.041423+00'),
	(5, 'POST /admin/imports', '{"query":{"name":"complexes","refresh":true}}', '127.0.0.1', 'done', '{"id":"3","name":"complexes","kind":"complexes","added":0,"updated":1,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:52.25359+00'),
	(6, 'POST /admin/imports', '{"query":{"name":"announced","refresh":true}}', '127.0.0.1', 'done', '{"id":"4","name":"announced","kind":"announced prices","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:52.437256+00'),
	(7, 'POST /admin/imports', '{"query":{"name":"macro","refresh":true}}', '127.0.0.1', 'done', '{"id":"5","name":"macro","kind":"macro series","added":8,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:52.580314+00'),
	(8, 'POST /admin/imports', '{"query":{"name":"places","refresh":true}}', '127.0.0.1', 'done', '{"id":"6","name":"places","kind":"place-points","added":2,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:52.729352+00'),
	(9, 'POST /admin/imports', '{"query":{"name":"places","refresh":true}}', '127.0.0.1', 'done', '{"id":"7","name":"places","kind":"place-areas","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:52.868971+00'),
	(10, 'POST /admin/imports', '{"query":{"name":"schools","refresh":true}}', '127.0.0.1', 'done', '{"id":"8","name":"schools","kind":"school-results","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:53.000815+00'),
	(11, 'POST /admin/imports', '{"query":{"name":"registers","refresh":true}}', '127.0.0.1', 'done', '{"id":"9","name":"registers","kind":"building-register","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:53.102973+00'),
	(12, 'POST /admin/imports', '{"query":{"name":"lottery","refresh":true}}', '127.0.0.1', 'done', '{"id":"10","name":"lottery","kind":"lottery-unit-types","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:53.315735+00'),
	(13, 'POST /admin/imports', '{"query":{"name":"auctions","refresh":true}}', '127.0.0.1', 'done', '{"id":"11","name":"auctions","kind":"auction-cases","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:53.44437+00'),
	(14, 'POST /admin/imports', '{"query":{"name":"auctions","refresh":true}}', '127.0.0.1', 'done', '{"id":"12","name":"auctions","kind":"auction-registry","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:53.551266+00'),
	(15, 'POST /admin/imports', '{"query":{"name":"auctions","refresh":true}}', '127.0.0.1', 'done', '{"id":"13","name":"auctions","kind":"auction-tenants","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:53.650443+00'),
	(16, 'POST /admin/imports', '{"query":{"name":"listings","refresh":true}}', '127.0.0.1', 'done', '{"id":"14","name":"listings","kind":"listings","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:53.771053+00'),
	(17, 'POST /admin/imports', '{"query":{"name":"news.xml","refresh":true}}', '127.0.0.1', 'done', '{"id":"15","name":"news.xml","kind":"news-feed","added":1,"updated":0,"unchanged":0,"withdrawn":0,"rejected":0,"reasons":[],"notes":[]}', '2027-01-07 02:37:53.873435+00');
INSERT INTO public.book_sightings VALUES
	('11680', 'apartment', 5, '[{"origin":"deals","type":"apartment","regionCode":"1168010600","name":"가람마을","village":null,"lot":"901","yearBuilt":2005,"roadAddress":null,"aptSeq":null,"masked":false,"households":null,"lat":null,"lng":null,"asOf":"2025-07-01","turn":20250420,"sizes":[84],"crowds":[],"id":1,"propertyId":1},{"origin":"list","name":"가람마을","village":null,"lot":"901","yearBuilt":2005,"roadAddress":"가람로 12","aptSeq":"11680-9001","masked":false,"households":480,"lat":37.4976,"lng":127.0655,"type":"apartment","regionCode":"1168010600","asOf":"2027-01-07","turn":3,"sizes":[],"crowds":[],"id":2,"propertyId":1}]'),
	('11680', 'commercial', 6, '[{"origin":"mention","name":"한결빌딩","village":null,"lot":"901-3","yearBuilt":2005,"roadAddress":null,"aptSeq":null,"masked":false,"households":null,"lat":null,"lng":null,"type":"commercial","regionCode":"1168010600","asOf":"2027-01-07","turn":9,"sizes":[],"crowds":[],"id":1,"propertyId":2}]'),
	('11680', 'apartment', 7, '[{"origin":"deals","type":"apartment","regionCode":"1168010600","name":"가람마을","village":null,"lot":"901","yearBuilt":2005,"roadAddress":null,"aptSeq":null,"masked":false,"households":null,"lat":null,"lng":null,"asOf":"2025-07-01","turn":20250420,"sizes":[84],"crowds":[],"id":1,"propertyId":1},{"origin":"list","name":"가람마을","village":null,"lot":"901","yearBuilt":2005,"roadAddress":"가람로 12","aptSeq":"11680-9001","masked":false,"households":480,"lat":37.4976,"lng":127.0655,"type":"apartment","regionCode":"1168010600","asOf":"2027-01-07","turn":3,"sizes":[],"crowds":[],"id":2,"propertyId":1},{"origin":"mention","name":"가람마을","village":null,"lot":"901","yearBuilt":null,"roadAddress":null,"aptSeq":null,"masked":false,"households":null,"lat":null,"lng":null,"type":"apartment","regionCode":"1168010600","asOf":"2027-01-07","turn":11,"sizes":[],"crowds":[],"id":3,"propertyId":1}]');
INSERT INTO public.complex_lists VALUES
	('11680', 'apartment', 3, '2027-01-07', 5, '{2}'),
	('11680', 'commercial', 9, '2027-01-07', 6, '{1}'),
	('11680', 'apartment', 11, '2027-01-07', 7, '{3}');
INSERT INTO public.coverage VALUES
	('11680', 'apartment', 'sale', '2025-03', 'complete'),
	('11680', 'apartment', 'sale', '2025-04', 'complete'),
	('11680', 'apartment', 'lease', '2025-03', 'complete'),
	('11680', 'apartment', 'monthly', '2025-03', 'complete'),
	('11680', 'apartment', 'lease', '2025-04', 'complete'),
	('11680', 'apartment', 'monthly', '2025-04', 'complete');
INSERT INTO public.customer_messages VALUES
	(1, 1, 'buyer@example.com', '문의 드립니다. 감사합니다.', '2027-01-07 02:37:51.799+00');
INSERT INTO public.data_versions VALUES
	('deals', 8),
	('announced', 2),
	('macro', 2),
	('places', 4),
	('schools', 2),
	('complexes', 6),
	('registers', 2),
	('lottery', 2),
	('auctions', 6),
	('listings', 2),
	('news', 2);
INSERT INTO public.deal_corrections VALUES
	(4, '{"kind": "sale", "floor": 7, "price": 10300, "areaM2": 84.97, "dealDate": "2025-04-20", "monthlyRent": null}', '{"price": 103000}'),
	(7, '{"kind": "sale", "floor": 3, "price": 101000, "areaM2": 84.97, "dealDate": "2025-04-25", "monthlyRent": null}', '{"kind": "sale", "floor": 3, "price": 101000, "areaM2": 84.97, "dealDate": "2025-04-25"}');
INSERT INTO public.deal_sheets VALUES
	('BRaRdEtni0KQpzFUItWMnH', '[1,10,84.97,7,100000,0,0,1,10,84.97,7,100000,0,0]'),
	('xiFsNp7AwxyjhvyrgCe_qj', '[1,2,84.97,7,104000,0,1,1,20,84.97,7,10300,0,4]'),
	('YO1L6Q6BRBCVhuAoRLevq1', '[1,10,84.97,7,60000,0,8,1,10,84.97,7,10000,200,0]');
INSERT INTO public.deal_statements VALUES
	('11680', 'apartment', 1, '2025-07-01', 1, 'sale', '2025-03', 'given', 2147483647, true, 'BRaRdEtni0KQpzFUItWMnH'),
	('11680', 'apartment', 1, '2025-07-01', 1, 'sale', '2025-04', 'given', 1073741823, true, 'xiFsNp7AwxyjhvyrgCe_qj'),
	('11680', 'apartment', 2, '2025-07-01', 2, 'rent', '2025-03', 'given', 2147483647, true, 'YO1L6Q6BRBCVhuAoRLevq1'),
	('11680', 'apartment', 2, '2025-07-01', 2, 'rent', '2025-04', 'given', 1073741823, true, NULL);
INSERT INTO public.deal_versions VALUES
	(1, 1, 84.97, '2025-03-10', 84, 100000, NULL, 7, 'sale', false, NULL, NULL, false, false, 1, 1, NULL),
	(2, 1, 84.97, '2025-03-10', 84, 100000, NULL, 7, 'sale', false, NULL, NULL, false, false, 1, 1, NULL),
	(3, 1, 84.97, '2025-04-02', 84, 104000, NULL, 7, 'sale', true, NULL, NULL, false, false, 1, 1, NULL),
	(5, 1, 84.97, '2025-03-10', 84, 60000, NULL, 7, 'lease', false, NULL, true, false, false, 1, 2, NULL),
	(6, 1, 84.97, '2025-03-10', 84, 10000, 200, 7, 'monthly', false, NULL, NULL, false, false, 1, 2, NULL),
	(4, 1, 84.97, '2025-04-20', 84, 103000, NULL, 7, 'sale', false, false, NULL, false, false, 1, 3, NULL),
	(7, 1, 84.97, '2025-04-25', 84, 101000, NULL, 3, 'sale', false, NULL, NULL, false, false, 1, 4, NULL);
INSERT INTO public.sessions VALUES
	(1, 1, 'KlA7JXBJs04qxLm0as7ANvVV9_MUbsRg6yOk2QLr6a0', '2027-04-07 02:37:51.762+00');
INSERT INTO public.error_reports VALUES
	(1, 1, 1, 'wrong', NULL, NULL, NULL, NULL, 103000, '0이 하나 빠졌어요', 'submitted', NULL, '2027-01-07 02:37:51.785+00');
INSERT INTO public.imports VALUES
	(1, 'sales.csv', 'deals', 'published', '2025-07-01', '{"added": 4, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:50.838624+00'),
	(2, 'leases.csv', 'deals', 'published', '2025-07-01', '{"added": 2, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:51.270149+00'),
	(3, 'complexes', 'complexes', 'published', NULL, '{"added": 0, "notes": [], "reasons": [], "updated": 1, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:52.264885+00'),
	(4, 'announced', 'announced prices', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:52.467456+00'),
	(5, 'macro', 'macro series', 'published', NULL, '{"added": 8, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:52.638078+00'),
	(6, 'places', 'place-points', 'published', NULL, '{"added": 2, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:52.768426+00'),
	(7, 'places', 'place-areas', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:52.89489+00'),
	(8, 'schools', 'school-results', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:53.017533+00'),
	(9, 'registers', 'building-register', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:53.132928+00'),
	(10, 'lottery', 'lottery-unit-types', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:53.333814+00'),
	(11, 'auctions', 'auction-cases', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:53.459225+00'),
	(12, 'auctions', 'auction-registry', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:53.565873+00'),
	(13, 'auctions', 'auction-tenants', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:53.692474+00'),
	(14, 'listings', 'listings', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:53.782921+00'),
	(15, 'news.xml', 'news-feed', 'published', NULL, '{"added": 1, "notes": [], "reasons": [], "updated": 0, "rejected": 0, "unchanged": 0, "withdrawn": 0}', '2027-01-07 02:37:53.888031+00');
INSERT INTO public.last_training VALUES
	(true, ',,,,', '2027-01-07 02:37:50.769+00', 13, '{}');
INSERT INTO public.ledger VALUES
	(1, 7, 7, false, 8);
INSERT INTO public.listing_feeds VALUES
	(1, 'Example Portal', '2026-06-01', 14, 1, false, false, NULL);
INSERT INTO public.listing_months VALUES
	(1, 84, 'sale', 1, 105000, NULL, '2026-06');
INSERT INTO public.listing_spans VALUES
	(1, 'Example Portal', 'A-1', 1, 'sale', 84.97, 84, 5, 105000, NULL, '예시공인중개사', '02-0000-0001', 'https://portal.example/A-1', '2026-06-01', NULL);
INSERT INTO public.listing_volumes VALUES
	('1168010600', 'apartment', 'sale', '2026-06', 1),
	('11', 'apartment', 'sale', '2026-06', 1),
	('1168010600', 'apartment', 'lease', '2026-06', 0),
	('1168010600', 'apartment', 'monthly', '2026-06', 0),
	('11680', 'apartment', 'lease', '2026-06', 0),
	('11680', 'apartment', 'monthly', '2026-06', 0),
	('11680', 'apartment', 'sale', '2026-06', 1),
	('11', 'apartment', 'lease', '2026-06', 0),
	('11', 'apartment', 'monthly', '2026-06', 0);
INSERT INTO public.lottery_unit_types VALUES
	('2030000001', '84.97A', 84.97, 120, 98000, 37.5012, 127.0571);
INSERT INTO public.macro_values VALUES
	('bankLoanRate', '2030-01', 4.1),
	('baseRate', '2030-01', 2.5),
	('treasury10y', '2030-01', 3.05),
	('cpi', '2030-01', 121.4),
	('usdKrw', '2030-01', 1380.5),
	('baseRate', '2030-02', 2.25),
	('m2', '2030-01', 4520000),
	('unemployment', '2030-01', 3.2);
INSERT INTO public.news_articles VALUES
	(1, 1, 1, 'CF9XaA5cQn1_RlLHGYL0XUoke1k', NULL, 'https://news.example/7313fee0567cf29cec8f3cdb74ee848b3be69b31', '강남구 아파트값 오름세', NULL, '예시일보', '2025-04-01 00:00:00+00', '{prices}', '{11680}', '{}', 1);
INSERT INTO public.places VALUES
	(1, 'blMTpCNO-rOWfr3mRRoR3w2kOiU', 'facility', 'subway', '가람', '3호선', 37.49461, 127.06364, NULL),
	(2, 'nUfNW9dGP6ZZgqTkcukVu5QDG7o', 'academy', NULL, '누리수학학원', NULL, 37.4995, 127.0612, NULL),
	(3, 'RRVXWpOV_2Ht5ZwRcyXyFLvjiAM', 'commercial', '골목상권', '가람골목', NULL, 37.49867, 127.06134, '{"type": "Polygon", "coordinates": [[[127.06, 37.498], [127.062, 37.498], [127.062, 37.5], [127.06, 37.498]]]}');
INSERT INTO public.price_indexes VALUES
	('11680', 'apartment', 'sale', 24302, '{0,0.00617}'),
	('1168010600', 'apartment', 'sale', 24302, '{6e-05,0.00624}'),
	('11', 'apartment', 'sale', 24302, '{0,0.00617}');
INSERT INTO public.price_models VALUES
	('11680', 'apartment', 'sale', '2025-04', 4, '{"noise": 0.03509509822717407, "tilts": [{"first": 24302, "usual": 1.2506696247912856, "values": [0, 0]}, {"first": 24302, "usual": 28.356566545400447, "values": [0, 0]}, {"first": 24302, "usual": 12.676432955323223, "values": [0, 0]}, {"first": 24302, "usual": 16, "values": [0, 0]}], "errors": {"low": -1.2255396439146762, "high": 1.243176417106472, "middle": 0.0044091932979489845}, "floorEffects": [0, 0, 0, 0, 0, 0, 0, -0.002801103834426146, 0, 0, 0, 0.002801103834426146]}'),
	('11680', 'apartment', 'lease', '2025-04', 1, '{"noise": 0.04, "tilts": [], "errors": {"low": -1.28, "high": 1.28, "middle": 0}, "floorEffects": [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]}');
INSERT INTO public.record_changes VALUES
	(1, 4, 'announced_prices', '{"size": 84, "year": 2026, "property_id": 1}', NULL),
	(2, 5, 'macro_values', '{"month": "2030-01", "series": "bankLoanRate"}', NULL),
	(3, 5, 'macro_values', '{"month": "2030-01", "series": "baseRate"}', NULL),
	(4, 5, 'macro_values', '{"month": "2030-01", "series": "treasury10y"}', NULL),
	(5, 5, 'macro_values', '{"month": "2030-01", "series": "cpi"}', NULL),
	(6, 5, 'macro_values', '{"month": "2030-01", "series": "usdKrw"}', NULL),
	(7, 5, 'macro_values', '{"month": "2030-02", "series": "baseRate"}', NULL),
	(8, 5, 'macro_values', '{"month": "2030-01", "series": "m2"}', NULL),
	(9, 5, 'macro_values', '{"month": "2030-01", "series": "unemployment"}', NULL),
	(10, 6, 'places', '{"key": "blMTpCNO-rOWfr3mRRoR3w2kOiU"}', NULL),
	(11, 6, 'places', '{"key": "nUfNW9dGP6ZZgqTkcukVu5QDG7o"}', NULL),
	(12, 7, 'places', '{"key": "RRVXWpOV_2Ht5ZwRcyXyFLvjiAM"}', NULL),
	(13, 8, 'school_results', '{"year": 2025, "level": "middle", "region": "서울특별시 강남구", "school": "가람중학교"}', NULL),
	(14, 9, 'registers', '{"kind": "building", "parcel_id": "1168010600109010003", "register_no": "11680-1"}', NULL),
	(15, 10, 'lottery_unit_types', '{"notice_no": "2030000001", "unit_type": "84.97A"}', NULL),
	(16, 11, 'auctions', '{"court": "서울중앙지방법원", "case_no": "2030타경101", "item_no": 1}', NULL),
	(17, 12, 'auction_registries', '{"court": "서울중앙지방법원", "case_no": "2030타경101", "item_no": 1}', NULL),
	(18, 13, 'auction_tenants', '{"court": "서울중앙지방법원", "case_no": "2030타경101", "item_no": 1}', NULL),
	(19, 15, 'news_articles', '{"id": 1}', NULL);
INSERT INTO public.region_tallies VALUES
	('11680', 'apartment', 6, '{"first":24302,"sums":{"sale.volume":[2,2],"sale.marked":[0,1],"sale.priced":[2,2],"sale.price":[200000,204000],"sale.area":[16994,16994],"lease.volume":[1,0],"lease.marked":[1,0],"lease.priced":[0,0],"lease.price":[0,0],"lease.area":[0,0],"monthly.volume":[1,0],"monthly.marked":[0,0],"monthly.priced":[1,0],"monthly.price":[10000,0],"monthly.area":[8497,0],"paired.sale":[0,0],"paired.lease":[0,0]},"states":{"sale":["complete","complete"],"lease":["complete","complete"],"monthly":["complete","complete"]}}'),
	('1168010600', 'apartment', 6, '{"first":24302,"sums":{"sale.volume":[2,2],"sale.marked":[0,1],"sale.priced":[2,2],"sale.price":[200000,204000],"sale.area":[16994,16994],"lease.volume":[1,0],"lease.marked":[1,0],"lease.priced":[0,0],"lease.price":[0,0],"lease.area":[0,0],"monthly.volume":[1,0],"monthly.marked":[0,0],"monthly.priced":[1,0],"monthly.price":[10000,0],"monthly.area":[8497,0],"paired.sale":[0,0],"paired.lease":[0,0]},"states":{"sale":["complete","complete"],"lease":["complete","complete"],"monthly":["complete","complete"]}}'),
	('11', 'apartment', 6, '{"first":24302,"sums":{"sale.volume":[2,2],"sale.marked":[0,1],"sale.priced":[2,2],"sale.price":[200000,204000],"sale.area":[16994,16994],"lease.volume":[1,0],"lease.marked":[1,0],"lease.priced":[0,0],"lease.price":[0,0],"lease.area":[0,0],"monthly.volume":[1,0],"monthly.marked":[0,0],"monthly.priced":[1,0],"monthly.price":[10000,0],"monthly.area":[8497,0],"paired.sale":[0,0],"paired.lease":[0,0]},"states":{"sale":["complete","complete"],"lease":["complete","complete"],"monthly":["complete","complete"]}}');
INSERT INTO public.registers VALUES
	(1, '1168010600109010003', 'building', '11680-1', '1168010600', NULL, '901-3', '{"name": "한결빌딩", "mainUse": "업무시설", "approvedOn": "2005-06-02", "floorsAbove": "5", "registerKind": "일반건축물", "totalFloorArea": "2181.9"}', NULL, '2027-01-07 02:37:53.169625+00');
INSERT INTO public.school_results VALUES
	('서울특별시 강남구', '가람중학교', 'middle', 2025, 300, 18.5, NULL);
INSERT INTO public.size_figures VALUES
	(1, 84, true, '2025-04', 4, 1, 1, 101000, '2025-04-25', 3, NULL, 60000, '2025-03-10', true, 10000, 200, '2025-03-10', 103000, '2025-04-20', 101800, 92400, 112200, NULL, NULL, NULL);
INSERT INTO public.watches VALUES
	(1, 1, 1, true, false, '2027-01-07 02:37:51.770112+00');
SELECT pg_catalog.setval('public.alerts_id_seq', 1, true);
SELECT pg_catalog.setval('public.auctions_id_seq', 1, true);
SELECT pg_catalog.setval('public.audit_entries_id_seq', 17, true);
SELECT pg_catalog.setval('public.customer_messages_id_seq', 1, true);
SELECT pg_catalog.setval('public.development_areas_id_seq', 1, false);
SELECT pg_catalog.setval('public.error_reports_id_seq', 1, true);
SELECT pg_catalog.setval('public.imports_id_seq', 15, true);
SELECT pg_catalog.setval('public.listing_feeds_id_seq', 1, true);
SELECT pg_catalog.setval('public.listing_spans_id_seq', 1, true);
SELECT pg_catalog.setval('public.lottery_notices_id_seq', 1, false);
SELECT pg_catalog.setval('public.news_revisions', 1, true);
SELECT pg_catalog.setval('public.pending_refreshes_id_seq', 19, true);
SELECT pg_catalog.setval('public.places_id_seq', 3, true);
SELECT pg_catalog.setval('public.properties_id_seq', 2, true);
SELECT pg_catalog.setval('public.record_changes_id_seq', 19, true);
SELECT pg_catalog.setval('public.registers_id_seq', 1, true);
SELECT pg_catalog.setval('public.sessions_id_seq', 1, true);
SELECT pg_catalog.setval('public.users_id_seq', 1, true);
SELECT pg_catalog.setval('public.watches_id_seq', 1, true);
