import { useTranslation } from 'react-i18next'

import { useFirewallGroups, useFirewallRules } from 'api'
import { RouterStatus } from 'components/common'
import { GroupsCard } from 'components/firewall/GroupsCard'
import { RulesCard } from 'components/firewall/RulesCard'
import { Page, QueryState } from 'components/ui'
import { useSite } from 'navigation'

export default function Firewall() {
  const { t } = useTranslation('firewall')
  const { id } = useSite()
  const rulesQuery = useFirewallRules(id)
  const groupsQuery = useFirewallGroups(id)
  return (
    <Page title={t('title')} description={t('description')}>
      <RouterStatus
        feature="firewall"
        hidesSuccess={!rulesQuery.data?.items.length}
      />
      <QueryState query={rulesQuery}>
        {({ items: rules }) => (
          <QueryState query={groupsQuery}>
            {({ items: groups }) => (
              <>
                <RulesCard siteId={id} rules={rules} groups={groups} />
                <GroupsCard siteId={id} groups={groups} />
              </>
            )}
          </QueryState>
        )}
      </QueryState>
    </Page>
  )
}
