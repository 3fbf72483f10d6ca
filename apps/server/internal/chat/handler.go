package chat

import (
	"context"
	"net/http"
	"time"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"spindrift/server/internal/auth"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/httpapi"
	"spindrift/server/internal/moderation"
	"spindrift/server/internal/platform"
	"spindrift/server/internal/push"
	"spindrift/server/internal/realtime"
	"spindrift/server/internal/userdata"
)

// MessageFields is a message as the rider typed it.
type MessageFields struct {
	Text string `json:"text" maxLength:"8000" doc:"1 to 2,000 characters after trimming."`
}

type listMessagesInput struct {
	crews.CrewPath
	MessageRange
}

type sendMessageInput struct {
	crews.CrewPath
	MessageID uuid.UUID `path:"messageId" format:"uuid"`
	Body      MessageFields
}

// Register adds the message routes, the socket and the push job, and returns the moderation target
// of messages. A nil pushSender turns push off.
func Register(p *platform.Platform, pushSender push.Sender) moderation.Target {
	s := &service{Platform: p, pushSender: pushSender}
	if pushSender != nil {
		p.Jobs.RegisterJob(PushJob, s.pushMessage)
		p.Jobs.RegisterSweep(PushSweep, time.Minute, s.sweepPushes)
	}
	registerUserData(&p.UserData)

	p.Router.Get(socketPath, p.Auth.RequireToken, realtime.NewHub(p).NewHandler(s.handleFrame))
	describeSocket(p.API.OpenAPI())

	huma.Register(p.API, huma.Operation{
		OperationID: "listMessages", Method: http.MethodGet, Path: "/crews/{crewId}/messages",
		Summary: "Get a page of a crew's messages",
	}, func(ctx context.Context, input *listMessagesInput) (*httpapi.Response[MessagePage], error) {
		page, err := s.listMessages(ctx, auth.GetUserID(ctx), input.CrewID, input.MessageRange)
		return &httpapi.Response[MessagePage]{Body: page}, err
	})

	huma.Register(p.API, huma.Operation{
		OperationID: "sendMessage", Method: http.MethodPut, Path: "/crews/{crewId}/messages/{messageId}",
		Summary: "Send a message without a socket. A repeated id returns the stored message",
	}, func(ctx context.Context, input *sendMessageInput) (*httpapi.Response[Message], error) {
		message, err := s.sendMessage(ctx, auth.GetPrincipal(ctx), input.CrewID, input.MessageID, input.Body.Text)
		return &httpapi.Response[Message]{Body: message}, err
	})
	return s.createModerationTarget()
}

func registerUserData(registry *userdata.Registry) {
	registry.RegisterDeletionStep(detachMessages)
	registry.RegisterExportQuery("messages", `
		SELECT id, crew_id AS "crewId", text, epoch_ms(sent_at) AS "sentAt", is_hidden AS "isHidden"
		FROM messages WHERE user_id = $1 ORDER BY sent_at, sequence_number`)
}
