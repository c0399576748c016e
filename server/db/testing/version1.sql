-- A version 1 server database, which every later server must open. Never edit it after a release.
-- Its accounts are made up. The tokens of the first two are "owner" and "friend".

create table "kysely_migration" (
  "name" varchar(255) not null primary key,
  "timestamp" varchar(255) not null
);
insert into "kysely_migration" values
  ('001-accounts', '2027-01-06T07:21:31.062Z'),
  ('002-sync', '2027-01-06T07:21:31.065Z'),
  ('003-media', '2027-01-06T07:21:31.066Z'),
  ('004-friends', '2027-01-06T07:21:31.067Z'),
  ('005-billing', '2027-01-06T07:21:31.068Z'),
  ('006-events', '2027-01-06T07:21:31.070Z'),
  ('007-feed', '2027-01-06T07:21:31.072Z'),
  ('008-push', '2027-01-06T07:21:31.073Z');

create table "kysely_migration_lock" (
  "id" varchar(255) not null primary key,
  "is_locked" integer default 0 not null
);
insert into "kysely_migration_lock" values
  ('migration_lock', 0);

create table "user" (
  "id" text not null primary key,
  "username" text not null unique,
  "displayName" text not null,
  "avatarKey" text,
  "bio" text default '' not null,
  "socials" text default '[]' not null,
  "showcaseProjectIds" text default '[]' not null,
  "shareSlug" text unique,
  "email" text unique,
  "plan" text default 'free' not null,
  "planExpiresAt" text,
  "trialStartedAt" text,
  "storageUsedBytes" bigint default 0 not null,
  "createdAt" text not null
);
insert into "user" values
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'owner', 'Owner', null, 'Sews at night', '[]', '["41624a4f-687d-4c18-9f7b-a570ea96bf61"]', 't2fdf3qz76', 'owner@example.com', 'trial', '2027-01-13T07:21:31.618Z', '2027-01-06T07:21:31.621Z', 287, '2027-01-06T07:21:31.543Z'),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 'friend', 'Friend', null, '', '[]', '[]', '2k7ccffxqa', 'friend@example.com', 'free', null, null, 0, '2027-01-06T07:21:31.549Z'),
  ('f90efa0a-9219-4576-88d9-49fb4fdd7023', 'blocked', 'Blocked', null, '', '[]', '[]', '307hhjwmv7', 'blocked@example.com', 'free', null, null, 0, '2027-01-06T07:21:31.550Z');

create table "session" (
  "tokenHash" text not null primary key,
  "userId" text not null references "user" ("id") on delete cascade,
  "expiresAt" text not null
);
create index "sessionByUser" on "session" ("userId");
insert into "session" values
  ('TBApaX7jWHFdOhSirdgXxLAWUUQN6Ag3H3gWWskNxYE', '704d79dd-d7c2-4a18-befb-586058acbe9e', '2028-02-10T07:21:31.547Z'),
  ('zeSFN8osKAhP9WCCbQ5jiLfFelFJemy1bzlyieUv9Bs', '31cff4d3-331e-4352-9024-52ac624f40e4', '2028-02-10T07:21:31.550Z'),
  ('ileqiYwZHl1hr9_C9XX4dJYh_iqbL9P51xp-GGpFioY', 'f90efa0a-9219-4576-88d9-49fb4fdd7023', '2028-02-10T07:21:31.551Z');

create table "emailCode" (
  "addressHash" text not null primary key,
  "codeHash" text not null,
  "guesses" integer not null,
  "expiresAt" text not null
);
insert into "emailCode" values
  ('84c3Op9E57MX9tw_KOGAd4jKF0xEwkd0X_-q-6ywS74', 'IbhFRinFvKmgyvqCrRiY8pAyvTV9vtYyEpBHsRmfJOw', 0, '2027-01-06T07:31:31.952Z');

create table "passkey" (
  "id" text not null primary key,
  "userId" text not null references "user" ("id") on delete cascade,
  "credentialId" text not null unique,
  "publicKey" text not null,
  "counter" bigint not null,
  "createdAt" text not null,
  "lastUsedAt" text
);
create index "passkeyByUser" on "passkey" ("userId");
insert into "passkey" values
  ('bd9e4733-adff-4ed3-ab3b-5a07459edce7', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'uykbci9Xm--vZsbrBLD3-k3SxOYK-qyfXJRm1rYwd8g', 'pQECAyYgASFYIKSWAiuLf8jsTrEu8_kSbp3J-7ykUCoqs5sDaWMUuVTBIlgge38QfYYzwT_5dfUaF1DeEkPaNK6KmwTEb3tZx7lKiIw', 0, '2027-01-06T07:21:31.938Z', null);

create table "passkeyChallenge" (
  "challenge" text not null primary key,
  "purpose" text not null,
  "userId" text,
  "username" text,
  "expiresAt" text not null
);
insert into "passkeyChallenge" values
  ('_7AAq-D13PKkUD11IW5l11M2I6X15dCJGf0tgWiyUhU', 'sign-in', null, null, '2027-01-06T07:26:31.946Z');

create table "allowance" (
  "keyHash" text not null primary key,
  "used" integer not null,
  "expiresAt" text not null
);
insert into "allowance" values
  ('r0QPb8GSUDDbFz6upTzFphCnHkgQ4DR2MdtsMRBIOgc', 1, '2027-01-06T07:36:31.615Z'),
  ('qpkGobZHlx4I2m3lXSRQBgpBEqWvxUEpmnJYePrnsMk', 2, '2027-01-06T07:36:31.920Z'),
  ('3yPpCgtmNmsljKYoVCSRorqFMVU2I9IMGvqjWYrmKNk', 1, '2027-01-06T07:36:31.950Z'),
  ('9bIshmNsdJPGqxZabzX88oJ0qZKFqi59kEAesrxSNx0', 1, '2027-01-06T07:36:31.951Z'),
  ('FzmgpIM6mbTjXwt7PtTzmz_dxLgNHEhGZmSxU-0Behg', 1, '2027-01-07T07:21:31.952Z');

create table "record" (
  "key" text not null primary key,
  "kind" text not null,
  "id" text not null,
  "ownerId" text not null,
  "projectId" text,
  "state" text not null,
  "body" text not null,
  "editorId" text not null,
  "deviceId" text not null,
  "wonTie" integer default 0 not null
);
create index "recordByOwner" on "record" ("ownerId", "kind");
create index "recordByProject" on "record" ("projectId");
insert into "record" values
  ('project/41624a4f-687d-4c18-9f7b-a570ea96bf61', 'project', '41624a4f-687d-4c18-9f7b-a570ea96bf61', '704d79dd-d7c2-4a18-befb-586058acbe9e', '41624a4f-687d-4c18-9f7b-a570ea96bf61', 'live', '{"id":"41624a4f-687d-4c18-9f7b-a570ea96bf61","ownerId":"704d79dd-d7c2-4a18-befb-586058acbe9e","character":"Frieren","series":null,"budget":"250.00","currency":"USD","deadline":"2027-02-14","coverKey":"cover-picture","archived":false,"collaboratorIds":["31cff4d3-331e-4352-9024-52ac624f40e4"],"arrival":1,"createdAt":"2027-01-06T07:21:31.685Z","updatedAt":"2027-01-06T07:21:31.685Z"}', '704d79dd-d7c2-4a18-befb-586058acbe9e', '064c479b-3175-480f-a4f1-1ace721f76c2', 0),
  ('task/53b13c99-b663-4d86-b0cf-5f5b9e897f30', 'task', '53b13c99-b663-4d86-b0cf-5f5b9e897f30', '704d79dd-d7c2-4a18-befb-586058acbe9e', '41624a4f-687d-4c18-9f7b-a570ea96bf61', 'live', '{"id":"53b13c99-b663-4d86-b0cf-5f5b9e897f30","projectId":"41624a4f-687d-4c18-9f7b-a570ea96bf61","title":"Wig","type":"other","status":"done","cost":"19.15","dueDate":null,"reminderMinutesBefore":null,"notes":"フリーレン 🪄","imageKeys":[],"assigneeId":null,"piece":null,"link":null,"completedAt":"2027-01-06T07:21:31.686Z","createdAt":"2027-01-06T07:21:31.686Z","updatedAt":"2027-01-06T07:21:31.686Z"}', '704d79dd-d7c2-4a18-befb-586058acbe9e', '064c479b-3175-480f-a4f1-1ace721f76c2', 0),
  ('task/061d55d7-d0e7-4e47-b34d-457205bdd539', 'task', '061d55d7-d0e7-4e47-b34d-457205bdd539', '704d79dd-d7c2-4a18-befb-586058acbe9e', '41624a4f-687d-4c18-9f7b-a570ea96bf61', 'deleted', '{"id":"061d55d7-d0e7-4e47-b34d-457205bdd539","projectId":"41624a4f-687d-4c18-9f7b-a570ea96bf61","title":"Staff","type":"other","status":"to_make","cost":"0","dueDate":null,"reminderMinutesBefore":null,"notes":"","imageKeys":[],"assigneeId":null,"piece":null,"link":null,"completedAt":null,"createdAt":"2027-01-06T07:21:31.687Z","updatedAt":"2027-01-06T07:21:31.757Z"}', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'e81a4956-cda6-4352-89e4-cffba6665043', 0),
  ('reference/4778ed4d-0b74-49ae-8e8b-9f51db6ae852/704d79dd-d7c2-4a18-befb-586058acbe9e', 'reference', '4778ed4d-0b74-49ae-8e8b-9f51db6ae852', '704d79dd-d7c2-4a18-befb-586058acbe9e', null, 'live', '{"id":"4778ed4d-0b74-49ae-8e8b-9f51db6ae852","ownerId":"704d79dd-d7c2-4a18-befb-586058acbe9e","projectId":null,"category":"prop","storageKey":"cover-picture","bytes":1,"createdAt":"2027-01-06T07:21:31.688Z","updatedAt":"2027-01-06T07:21:31.688Z"}', '704d79dd-d7c2-4a18-befb-586058acbe9e', '064c479b-3175-480f-a4f1-1ace721f76c2', 0),
  ('eventPlan/69ae93bf-e69a-4b1a-a5ac-8a840d008d60/704d79dd-d7c2-4a18-befb-586058acbe9e', 'eventPlan', '69ae93bf-e69a-4b1a-a5ac-8a840d008d60', '704d79dd-d7c2-4a18-befb-586058acbe9e', null, 'live', '{"id":"69ae93bf-e69a-4b1a-a5ac-8a840d008d60","going":true,"projectIds":["41624a4f-687d-4c18-9f7b-a570ea96bf61"],"event":{"name":"Spring Con","startDate":"2027-03-13","endDate":"2027-03-14","venue":"Town Hall","city":"Leeds"},"createdAt":"2027-01-06T07:21:31.777Z","updatedAt":"2027-01-06T07:21:31.777Z"}', '704d79dd-d7c2-4a18-befb-586058acbe9e', '8cf7f9f7-1870-4e72-bc1a-e28e91e6659e', 0),
  ('achievement/first_stitch/704d79dd-d7c2-4a18-befb-586058acbe9e', 'achievement', 'first_stitch', '704d79dd-d7c2-4a18-befb-586058acbe9e', null, 'live', '{"id":"first_stitch","unlockedAt":"2027-01-06T07:21:31.776Z","createdAt":"2027-01-06T07:21:31.776Z","updatedAt":"2027-01-06T07:21:31.776Z"}', '704d79dd-d7c2-4a18-befb-586058acbe9e', '8cf7f9f7-1870-4e72-bc1a-e28e91e6659e', 0),
  ('met/861625c8-7ef1-4a75-b769-5dbc37423012/704d79dd-d7c2-4a18-befb-586058acbe9e', 'met', '861625c8-7ef1-4a75-b769-5dbc37423012', '704d79dd-d7c2-4a18-befb-586058acbe9e', null, 'live', '{"id":"861625c8-7ef1-4a75-b769-5dbc37423012","shareSlug":"2k7ccffxqa","metAt":"2027-01-06T07:21:31.776Z","note":"By the stage","person":null,"linkGone":false,"requestWaiting":false,"createdAt":"2027-01-06T07:21:31.776Z","updatedAt":"2027-01-06T07:21:31.776Z"}', '704d79dd-d7c2-4a18-befb-586058acbe9e', '8cf7f9f7-1870-4e72-bc1a-e28e91e6659e', 0);

create table "projectMember" (
  "userId" text not null references "user" ("id") on delete cascade,
  "projectId" text not null,
  "ownerId" text not null,
  constraint "projectMemberKey" primary key ("userId", "projectId")
);
create index "projectMemberByOwner" on "projectMember" ("ownerId");
create index "projectMemberByProject" on "projectMember" ("projectId");
insert into "projectMember" values
  ('31cff4d3-331e-4352-9024-52ac624f40e4', '41624a4f-687d-4c18-9f7b-a570ea96bf61', '704d79dd-d7c2-4a18-befb-586058acbe9e');

create table "change" (
  "userId" text not null,
  "key" text not null,
  "seq" bigint not null,
  "heldBy" text,
  constraint "changeKey" primary key ("userId", "key")
);
create index "changeInOrder" on "change" ("userId", "seq");
insert into "change" values
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'project/41624a4f-687d-4c18-9f7b-a570ea96bf61', 10, null),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'task/53b13c99-b663-4d86-b0cf-5f5b9e897f30', 4, null),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'task/061d55d7-d0e7-4e47-b34d-457205bdd539', 12, null),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'reference/4778ed4d-0b74-49ae-8e8b-9f51db6ae852/704d79dd-d7c2-4a18-befb-586058acbe9e', 6, null),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 'project/41624a4f-687d-4c18-9f7b-a570ea96bf61', 3, null),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 'task/53b13c99-b663-4d86-b0cf-5f5b9e897f30', 4, null),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 'task/061d55d7-d0e7-4e47-b34d-457205bdd539', 7, null),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'eventPlan/69ae93bf-e69a-4b1a-a5ac-8a840d008d60/704d79dd-d7c2-4a18-befb-586058acbe9e', 14, null),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'achievement/first_stitch/704d79dd-d7c2-4a18-befb-586058acbe9e', 15, null),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'met/861625c8-7ef1-4a75-b769-5dbc37423012/704d79dd-d7c2-4a18-befb-586058acbe9e', 16, null);

create table "notice" (
  "userId" text not null,
  "hash" text not null,
  "seq" bigint not null,
  "body" text not null,
  "sentAt" text not null,
  constraint "noticeKey" primary key ("userId", "hash")
);
create index "noticeInOrder" on "notice" ("userId", "seq");
insert into "notice" values
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', '2zfVeRWvoqE3i9A9mc8eUNZpEJRvVDomTvCyAHLaqv8', 22, '{"type":"stale","topics":["me"]}', '2027-01-06T07:21:31.883Z'),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'DYuxX6adPjW-CuGHUsGx5dRhyKiL4zJqBUSzy-WcTz8', 21, '{"type":"stale","topics":["feed"]}', '2027-01-06T07:21:31.861Z'),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 'rMrTJ64M3EabNy4eqxGONGr5vv4gCBu3u3ZMPMJnzfA', 2, '{"type":"stale","topics":["friends","feed","people"]}', '2027-01-06T07:21:31.745Z'),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'rMrTJ64M3EabNy4eqxGONGr5vv4gCBu3u3ZMPMJnzfA', 20, '{"type":"stale","topics":["friends","feed","people"]}', '2027-01-06T07:21:31.821Z'),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 'yRWPED5V_52yD8-mo0OR6JChrN2zIc9KDjArXM4bwP0', 6, '{"type":"stale","topics":["people"]}', '2027-01-06T07:21:31.754Z'),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'yRWPED5V_52yD8-mo0OR6JChrN2zIc9KDjArXM4bwP0', 11, '{"type":"stale","topics":["people"]}', '2027-01-06T07:21:31.754Z'),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'BUPeah2Fy8IEoCCnkk9uu-rRBnU7_p2Puxfrk9jYObw', 13, '{"type":"replaced","kind":"task","record":{"id":"061d55d7-d0e7-4e47-b34d-457205bdd539","projectId":"41624a4f-687d-4c18-9f7b-a570ea96bf61","title":"Staff","type":"other","status":"to_make","cost":"0","dueDate":null,"reminderMinutesBefore":null,"notes":"","imageKeys":[],"assigneeId":null,"piece":null,"link":null,"completedAt":null,"createdAt":"2027-01-06T07:21:31.687Z","updatedAt":"2027-01-06T07:21:31.687Z"},"deleted":false}', '2027-01-06T07:21:31.763Z'),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 'azGMOpWTt0RJe7Lo_91L9MkEoqYZX3NmL0SdkhneWxo', 10, '{"type":"stale","topics":["eventFriends"]}', '2027-01-06T07:21:31.806Z'),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 'DYuxX6adPjW-CuGHUsGx5dRhyKiL4zJqBUSzy-WcTz8', 11, '{"type":"stale","topics":["feed"]}', '2027-01-06T07:21:31.861Z'),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'azGMOpWTt0RJe7Lo_91L9MkEoqYZX3NmL0SdkhneWxo', 19, '{"type":"stale","topics":["eventFriends"]}', '2027-01-06T07:21:31.821Z'),
  ('f90efa0a-9219-4576-88d9-49fb4fdd7023', 'azGMOpWTt0RJe7Lo_91L9MkEoqYZX3NmL0SdkhneWxo', 1, '{"type":"stale","topics":["eventFriends"]}', '2027-01-06T07:21:31.821Z'),
  ('f90efa0a-9219-4576-88d9-49fb4fdd7023', 'rMrTJ64M3EabNy4eqxGONGr5vv4gCBu3u3ZMPMJnzfA', 2, '{"type":"stale","topics":["friends","feed","people"]}', '2027-01-06T07:21:31.821Z'),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 'ev0PZ6f5i0MLEx8GrTFfoL0BHRzfZGHneHUqVuu0WYo', 12, '{"type":"task","projectId":"41624a4f-687d-4c18-9f7b-a570ea96bf61","taskId":"53b13c99-b663-4d86-b0cf-5f5b9e897f30","title":"Wig","senderName":"Owner","change":"done","more":0}', '2027-01-06T07:21:31.875Z'),
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', '8dDLVVcATtnsAbxu9W0JoDm_dNvz0_Qy4T-KePjh79w', 23, '{"type":"stale","topics":["me","passkeys"]}', '2027-01-06T07:21:31.940Z');

create table "syncCounter" (
  "userId" text not null primary key,
  "seq" bigint not null
);
insert into "syncCounter" values
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 23),
  ('31cff4d3-331e-4352-9024-52ac624f40e4', 12),
  ('f90efa0a-9219-4576-88d9-49fb4fdd7023', 2);

create table "syncLock" (
  "ownerId" text not null primary key
);
insert into "syncLock" values
  ('704d79dd-d7c2-4a18-befb-586058acbe9e'),
  ('31cff4d3-331e-4352-9024-52ac624f40e4'),
  ('f90efa0a-9219-4576-88d9-49fb4fdd7023');

create table "syncEpoch" (
  "epoch" text not null primary key
);
insert into "syncEpoch" values
  ('1094645198bf');

create table "image" (
  "key" text not null primary key,
  "uploaderId" text not null references "user" ("id"),
  "fileId" text,
  "bytes" integer not null,
  "counted" integer not null,
  "unusedSince" text
);
create index "imageByUploader" on "image" ("uploaderId");
create index "imageByUnusedSince" on "image" ("unusedSince");
insert into "image" values
  ('cover-picture', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'c8cd4441-a4fb-47da-aced-e34eaadf4479', 287, 1, null);

create table "imageUse" (
  "key" text not null references "image" ("key") on delete cascade,
  "holderKind" text not null,
  "holderId" text not null,
  "scopeId" text not null,
  "active" integer not null,
  constraint "imageUseKey" primary key ("key", "holderKind", "holderId", "scopeId")
);
create index "imageUseByScope" on "imageUse" ("scopeId");
insert into "imageUse" values
  ('cover-picture', 'project', '41624a4f-687d-4c18-9f7b-a570ea96bf61', '41624a4f-687d-4c18-9f7b-a570ea96bf61', 1),
  ('cover-picture', 'reference', '4778ed4d-0b74-49ae-8e8b-9f51db6ae852', '704d79dd-d7c2-4a18-befb-586058acbe9e', 1);

create table "strayFile" (
  "fileId" text not null primary key,
  "removeAfter" text not null
);
insert into "strayFile" values
  ('a57c6fa0-7e6b-4735-9676-840d15632ed3', '2027-01-06T07:21:31.776Z');

create table "friendship" (
  "id" text not null primary key,
  "pair" text not null unique,
  "requesterId" text not null references "user" ("id") on delete cascade,
  "addresseeId" text not null references "user" ("id") on delete cascade,
  "status" text not null,
  "createdAt" text not null
);
create index "friendshipByRequester" on "friendship" ("requesterId", "status", "addresseeId");
create index "friendshipByAddressee" on "friendship" ("addresseeId", "status", "requesterId");
insert into "friendship" values
  ('0f6308d3-44d5-4ead-8507-f6f1f0aca4b6', '31cff4d3-331e-4352-9024-52ac624f40e4 704d79dd-d7c2-4a18-befb-586058acbe9e', '704d79dd-d7c2-4a18-befb-586058acbe9e', '31cff4d3-331e-4352-9024-52ac624f40e4', 'accepted', '2027-01-06T07:21:31.735Z');

create table "block" (
  "blockerId" text not null references "user" ("id") on delete cascade,
  "blockedId" text not null references "user" ("id") on delete cascade,
  constraint "blockKey" primary key ("blockerId", "blockedId")
);
create index "blockByBlocked" on "block" ("blockedId");
insert into "block" values
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', 'f90efa0a-9219-4576-88d9-49fb4fdd7023');

create table "purchase" (
  "store" text not null,
  "receipt" text not null,
  "userId" text not null references "user" ("id") on delete cascade,
  "plan" text not null,
  "expiresAt" text not null,
  "checkAt" text,
  constraint "purchaseKey" primary key ("store", "receipt")
);
create index "purchaseByUser" on "purchase" ("userId");
create index "purchaseByCheck" on "purchase" ("checkAt");
insert into "purchase" values
  ('test', 'monthly.1', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'trial', '2027-01-13T07:21:31.618Z', '2027-01-07T07:21:31.621Z');

create table "event" (
  "id" text not null primary key,
  "submitterId" text references "user" ("id") on delete set null,
  "fingerprint" text not null unique,
  "name" text not null,
  "startDate" text not null,
  "endDate" text not null,
  "venue" text not null,
  "city" text not null,
  "cityKey" text not null,
  "country" text not null,
  "description" text not null,
  "lat" double precision,
  "lng" double precision,
  "x" double precision,
  "y" double precision,
  "z" double precision,
  "hidden" integer default 0 not null
);
create index "eventByDate" on "event" ("startDate", "id");
create index "eventByCity" on "event" ("cityKey", "startDate", "id");
create index "eventByPosition" on "event" ("z", "x", "y", "endDate");
create index "eventBySubmitter" on "event" ("submitterId");
insert into "event" values
  ('69ae93bf-e69a-4b1a-a5ac-8a840d008d60', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'qpPtqbEV6ivb91Qc4Y6hwqXRNBFgEeB70AwVDpjK2Gc', 'Spring Con', '2027-03-13', '2027-03-14', 'Town Hall', 'Leeds', 'leeds', 'United Kingdom', '', 53.8, -1.55, 0.5903895653843566, -0.015975472138508223, 0.8069603121438019, 0);

create table "eventCity" (
  "cityKey" text not null primary key
);
insert into "eventCity" values
  ('leeds');

create table "eventFlag" (
  "eventId" text not null references "event" ("id") on delete cascade,
  "userId" text not null references "user" ("id") on delete cascade,
  constraint "eventFlagKey" primary key ("eventId", "userId")
);
create index "eventFlagByUser" on "eventFlag" ("userId");
insert into "eventFlag" values
  ('69ae93bf-e69a-4b1a-a5ac-8a840d008d60', 'f90efa0a-9219-4576-88d9-49fb4fdd7023');

create table "invitation" (
  "inviteeId" text not null references "user" ("id") on delete cascade,
  "eventId" text not null references "event" ("id") on delete cascade,
  "inviterId" text not null references "user" ("id") on delete cascade,
  "status" text not null,
  constraint "invitationKey" primary key ("inviteeId", "eventId", "inviterId")
);
create index "invitationByInviter" on "invitation" ("inviterId", "eventId");
create index "invitationByEvent" on "invitation" ("eventId");
insert into "invitation" values
  ('31cff4d3-331e-4352-9024-52ac624f40e4', '69ae93bf-e69a-4b1a-a5ac-8a840d008d60', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'invited');

create table "activity" (
  "id" text not null primary key,
  "actorId" text not null references "user" ("id") on delete cascade,
  "fact" text not null,
  "kind" text not null,
  "refId" text not null,
  "text" text not null,
  "percent" integer,
  "withdrawn" integer default 0 not null,
  "createdAt" text not null,
  constraint "activityOnce" unique ("actorId", "fact")
);
create index "activityByActor" on "activity" ("actorId", "withdrawn", "createdAt", "id");
create index "activityByRef" on "activity" ("refId", "actorId");
insert into "activity" values
  ('10dc9c64-f62b-41b7-932b-0ff5f159911e', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'project_created 41624a4f-687d-4c18-9f7b-a570ea96bf61', 'project_created', '41624a4f-687d-4c18-9f7b-a570ea96bf61', 'Started Frieren', null, 0, '2027-01-06T07:21:31.713Z'),
  ('65eaf961-d26c-421d-8072-7cf97b5d355b', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'task_done 53b13c99-b663-4d86-b0cf-5f5b9e897f30', 'task_done', '53b13c99-b663-4d86-b0cf-5f5b9e897f30', 'Finished “Wig” for Frieren', null, 0, '2027-01-06T07:21:31.714Z'),
  ('5edefcad-7640-42e7-a50c-783928ffc998', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'event_going 69ae93bf-e69a-4b1a-a5ac-8a840d008d60', 'event_going', '69ae93bf-e69a-4b1a-a5ac-8a840d008d60', 'Is going to Spring Con', null, 0, '2027-01-06T07:21:31.792Z'),
  ('8d452178-a4d3-4689-b538-b7126b6599d2', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'achievement first_stitch', 'achievement', 'first_stitch', 'Unlocked First Stitch', null, 0, '2027-01-06T07:21:31.793Z');

create table "comment" (
  "id" text not null primary key,
  "activityId" text not null references "activity" ("id") on delete cascade,
  "authorId" text references "user" ("id") on delete set null,
  "body" text not null,
  "createdAt" text not null
);
create index "commentInOrder" on "comment" ("activityId", "createdAt", "id");
create index "commentByAuthor" on "comment" ("authorId");
insert into "comment" values
  ('398fac53-57e5-4b57-8a70-e6e783a3d2fd', '8d452178-a4d3-4689-b538-b7126b6599d2', '31cff4d3-331e-4352-9024-52ac624f40e4', 'Lovely wig', '2027-01-06T07:21:31.859Z');

create table "report" (
  "id" text not null primary key,
  "reporterId" text references "user" ("id") on delete set null,
  "authorId" text references "user" ("id") on delete cascade,
  "kind" text not null,
  "subjectId" text not null,
  "reason" text not null,
  "excerpt" text not null,
  "createdAt" text not null,
  constraint "reportOnce" unique ("reporterId", "subjectId")
);
create index "reportByAuthor" on "report" ("authorId");
insert into "report" values
  ('f718f43e-ce37-4780-814b-3c489ec2ab20', '704d79dd-d7c2-4a18-befb-586058acbe9e', 'f90efa0a-9219-4576-88d9-49fb4fdd7023', 'profile', 'f90efa0a-9219-4576-88d9-49fb4fdd7023', 'spam', 'Blocked', '2027-01-06T07:21:31.827Z');

create table "deviceToken" (
  "token" text not null primary key,
  "userId" text not null references "user" ("id") on delete cascade,
  "platform" text not null,
  "registeredAt" text not null
);
create index "deviceTokenByUser" on "deviceToken" ("userId");
insert into "deviceToken" values
  ('3hum7YvfELN3ZC-uDWKAgIe7loJSMXRR4QpGVMKpLtA', '31cff4d3-331e-4352-9024-52ac624f40e4', 'ios', '2027-01-06T07:21:31.868Z');

create table "lastPush" (
  "senderId" text not null references "user" ("id") on delete cascade,
  "projectId" text not null,
  "version" text not null,
  constraint "lastPushKey" primary key ("senderId", "projectId")
);
insert into "lastPush" values
  ('704d79dd-d7c2-4a18-befb-586058acbe9e', '41624a4f-687d-4c18-9f7b-a570ea96bf61', '53b13c99-b663-4d86-b0cf-5f5b9e897f30 2027-01-06T07:21:31.686Z');
