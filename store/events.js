/**
 * The events that change which account is open. Each carries that account's `cache`, so the account
 * and its data change in one step and no frame can pair one account with another's rows.
 */
import { createAction } from '@reduxjs/toolkit'

/** `{ accounts, settings, cache }` were read from the phone. */
export const launched = createAction('launched')

/** `{ account, cache }`: an account was added, or given a new token, and is now open. */
export const accountConnected = createAction('accountConnected')

/** `{ at, cache }`: the cache's account is now open, or none if its `accountId` is null. */
export const accountOpened = createAction('accountOpened')

/** `accountId`: an account that is no longer open was removed. */
export const accountRemoved = createAction('accountRemoved')
