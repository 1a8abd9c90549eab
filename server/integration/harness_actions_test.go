package integration

import (
	"fmt"
	"net/http"
	"testing"

	"tallyberry/server/api"
)

const (
	password      = "correct password"
	wrongPassword = "wrong password"
	newPassword   = "replacement password"
)

// newParent returns a signed-in parent without a family.
func newParent(t *testing.T, server *testServer) *client {
	t.Helper()
	parent := newClient(t, server)
	parent.useSession(parent.signUp(newEmail(), password))
	return parent
}

// newOwner returns the only parent of a new family.
func newOwner(t *testing.T, server *testServer) *client {
	t.Helper()
	owner := newParent(t, server)
	owner.family = decodeSuccess[api.FamilyEnvelope](t, owner.createFamily(newFamilyRequest())).Family
	return owner
}

// newCoparent returns a parent who has joined the family of owner.
func newCoparent(owner *client) *client {
	coparent := newParent(owner.t, owner.server)
	coparent.family = decodeSuccess[api.FamilyEnvelope](owner.t, coparent.joinFamily(owner.family.InviteCode)).Family
	return coparent
}

// newSession returns another device on which the same parent is signed in.
func newSession(parent *client) *client {
	device := newClient(parent.t, parent.server)
	device.useSession(device.signIn(parent.parent.Email, password))
	device.family = parent.family
	return device
}

func (c *client) useSession(received response) {
	session := decodeSuccess[api.Session](c.t, received)
	c.setToken(session.Token)
	c.parent = session.Parent
}

func (c *client) signUp(email, password string) response {
	return c.send(http.MethodPost, "/auth/signup", object{"email": email, "password": password})
}

func (c *client) signIn(email, password string) response {
	return c.send(http.MethodPost, "/auth/signin", object{"email": email, "password": password})
}

func (c *client) verifyPassword(email, password string) response {
	return c.send(http.MethodPost, "/auth/verify", object{"email": email, "password": password})
}

func (c *client) signOut() response {
	return c.send(http.MethodPost, "/auth/signout", nil)
}

func (c *client) recoverAccount(email, code string) response {
	body := object{"email": email, "recoveryCode": code, "newPassword": newPassword}
	return c.send(http.MethodPost, "/auth/recover", body)
}

func (c *client) getAccount() response {
	return c.send(http.MethodGet, "/account", nil)
}

func (c *client) getParent() api.Parent {
	return decodeSuccess[api.ParentEnvelope](c.t, c.getAccount()).Parent
}

func (c *client) setDisplayName(displayName string) response {
	return c.send(http.MethodPatch, "/account", object{"displayName": displayName})
}

func (c *client) changePassword(current string) response {
	return c.send(http.MethodPost, "/account/password", object{"currentPassword": current, "newPassword": newPassword})
}

func (c *client) requestRecoveryCode(password string) response {
	return c.send(http.MethodPost, "/account/recovery-code", object{"password": password})
}

func (c *client) createRecoveryCode() string {
	return decodeSuccess[api.RecoveryCodeEnvelope](c.t, c.requestRecoveryCode(password)).RecoveryCode
}

func (c *client) deleteAccount(password string) response {
	return c.send(http.MethodPost, "/account/delete", object{"password": password})
}

func (c *client) createFamily(request object) response {
	return c.send(http.MethodPost, "/families", request)
}

func (c *client) joinFamily(inviteCode string) response {
	return c.send(http.MethodPost, "/families/join", object{"inviteCode": inviteCode})
}

func (c *client) regenerateInviteCode() response {
	return c.send(http.MethodPost, fmt.Sprintf("/families/%s/invite/regenerate", c.family.ID), nil)
}

func (c *client) removeMember(member *client) response {
	return c.send(http.MethodDelete, fmt.Sprintf("/families/%s/members/%s", c.family.ID, member.parent.UID), nil)
}

func (c *client) deleteFamily() response {
	return c.send(http.MethodDelete, fmt.Sprintf("/families/%s", c.family.ID), nil)
}
