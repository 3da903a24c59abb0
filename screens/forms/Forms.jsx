import { useCallback, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { DASHBOARD_URL } from '../../config'
import { useList } from '../../hooks/useList'
import { useQuery } from '../../hooks/useQuery'
import { openLink } from '../../links/actions'
import { ROUTES } from '../../routes'
import { FORMS, WORKSPACES } from '../../store/queries'
import { refresh } from '../../store/requests'
import { ALL_WORKSPACES, selectWorkspaceFilter } from '../../store/settingsSlice'
import Button from '../../ui/elements/Button'
import PagedList from '../../ui/PagedList'
import Placeholder from '../../ui/Placeholder'
import FormRow from './FormRow'
import WorkspaceChip from './WorkspaceChip'
import WorkspaceSheet from './WorkspaceSheet'

/** The home screen: the open account's forms, across its workspaces or in one of them. */
const Forms = ({ navigation }) => {
	const dispatch = useDispatch()
	const filter = useSelector(selectWorkspaceFilter)
	const [isPicking, setPicking] = useState(false)
	const isFiltered = filter !== ALL_WORKSPACES

	// The filter and the counts are worked out on the phone, so they need every page.
	const forms = useList(FORMS, { wantsAll: isFiltered || isPicking })
	const workspaces = useQuery(WORKSPACES)

	const rows = useMemo(
		() => (isFiltered ? forms.rows.filter(({ workspaceId }) => workspaceId === filter) : forms.rows),
		[forms.rows, filter, isFiltered],
	)
	const list = {
		...forms,
		rows,
		retry: () => [forms, workspaces].forEach((each) => each.retry()),
		pull: () => Promise.all([forms.pull(), dispatch(refresh(WORKSPACES))]),
	}

	const openForm = useCallback((form) => navigation.navigate(ROUTES.FORM_DETAIL, { form }), [navigation])
	const renderRow = useCallback(
		(row, place) => <FormRow row={row} {...place} onOpen={openForm} />,
		[openForm],
	)

	const empty = (
		<Placeholder icon="folder-open" text="No forms in this workspace. Create forms on the web dashboard.">
			<Button kind="secondary" label="Open dashboard" onPress={() => dispatch(openLink(DASHBOARD_URL))} />
		</Placeholder>
	)

	return (
		<View style={styles.screen}>
			<WorkspaceChip filter={filter} workspaces={workspaces.data} onPress={() => setPicking(true)} />
			<PagedList
				key={filter}
				list={list}
				renderRow={renderRow}
				noun="forms"
				empty={empty}
				otherFailure={workspaces.failure}
			/>
			{isPicking && (
				<WorkspaceSheet
					filter={filter}
					workspaces={workspaces}
					forms={forms}
					onClose={() => setPicking(false)}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
})

export default Forms
