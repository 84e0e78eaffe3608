export const GROUP_ROUTES = [
  {
    name: 'NewGroup',
    path: 'groups/new',
    getComponent: () =>
      require('../../pages/groups/editor/NewGroupPage').NewGroupPage,
  },
  {
    name: 'JoinGroup',
    path: 'join',
    getComponent: () =>
      require('../../pages/groups/join/JoinGroupPage').JoinGroupPage,
  },
  {
    name: 'GroupPreview',
    path: 'join/:inviteCode',
    getComponent: () =>
      require('../../pages/groups/join/GroupPreviewPage').GroupPreviewPage,
  },
  {
    name: 'GroupMembers',
    path: 'groups/:groupId/members',
    getComponent: () =>
      require('../../pages/groups/members/GroupMembersPage').GroupMembersPage,
  },
  {
    name: 'Subgroups',
    path: 'groups/:groupId/subgroups',
    getComponent: () =>
      require('../../pages/groups/subgroups/SubgroupsPage').SubgroupsPage,
  },
  {
    name: 'GroupSettings',
    path: 'groups/:groupId/settings',
    getComponent: () =>
      require('../../pages/groups/settings/GroupSettingsPage')
        .GroupSettingsPage,
  },
  {
    name: 'GroupEditor',
    path: 'groups/:groupId/edit',
    getComponent: () =>
      require('../../pages/groups/editor/GroupEditorPage').GroupEditorPage,
  },
  {
    name: 'GroupBans',
    path: 'groups/:groupId/bans',
    getComponent: () =>
      require('../../pages/groups/members/GroupBansPage').GroupBansPage,
  },
  {
    name: 'GroupHandoff',
    path: 'groups/:groupId/handoff',
    getComponent: () =>
      require('../../pages/groups/handoff/GroupHandoffPage').GroupHandoffPage,
  },
];
