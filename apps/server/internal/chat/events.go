package chat

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"reflect"

	"github.com/danielgtaylor/huma/v2"
	"github.com/google/uuid"

	"spindrift/server/internal/apierror"
	"spindrift/server/internal/auth"
	"spindrift/server/internal/crews"
	"spindrift/server/internal/realtime"
)

const socketPath = "/socket"

// ClientEvent is a frame from the client. Only message:send has MessageID and Text.
type ClientEvent struct {
	Type      string    `json:"type" enum:"join,message:send"`
	CrewID    uuid.UUID `json:"crewId" format:"uuid"`
	MessageID uuid.UUID `json:"messageId,omitzero" format:"uuid" required:"false"`
	Text      string    `json:"text,omitempty"`
}

// JoinedEvent confirms a join. The client then catches up over HTTP.
type JoinedEvent struct {
	Type           string    `json:"type" enum:"joined"`
	CrewID         uuid.UUID `json:"crewId" format:"uuid"`
	RedactionCount int64     `json:"redactionCount" doc:"It grows when a message is hidden or loses its sender. While it is unchanged, the client needs only later messages."`
}

// MessageNewEvent delivers a message. For its sender it is the acknowledgement.
type MessageNewEvent struct {
	Type    string  `json:"type" enum:"message:new"`
	Message Message `json:"message"`
}

// MessageHiddenEvent reports that a moderator has hidden a message.
type MessageHiddenEvent struct {
	Type      string    `json:"type" enum:"message:hidden"`
	CrewID    uuid.UUID `json:"crewId" format:"uuid"`
	MessageID uuid.UUID `json:"messageId" format:"uuid"`
}

// ErrorEvent refuses a ClientEvent, with the status and error that the HTTP route would return.
type ErrorEvent struct {
	Type      string         `json:"type" enum:"error"`
	CrewID    uuid.UUID      `json:"crewId" format:"uuid"`
	MessageID uuid.UUID      `json:"messageId,omitzero" format:"uuid" required:"false"`
	Status    int            `json:"status"`
	Error     apierror.Error `json:"error"`
}

func (s *service) handleFrame(ctx context.Context, socket *realtime.Socket, principal *auth.Principal, frame []byte) {
	var event ClientEvent
	var err error = apierror.New(apierror.InvalidRequest, "frame must be a JSON ClientEvent")
	if json.Unmarshal(frame, &event) == nil {
		err = s.handleEvent(ctx, socket, principal, event)
	}
	if err == nil {
		return
	}
	apiError, isAPIError := errors.AsType[*apierror.Error](err)
	if !isAPIError {
		s.Logger.ErrorContext(ctx, "socket event failed", "type", event.Type, "error", err)
		apiError = apierror.New(apierror.Internal, "internal server error")
	}
	socket.SendEvent(ErrorEvent{
		Type: "error", CrewID: event.CrewID, MessageID: event.MessageID, Status: apiError.GetStatus(), Error: *apiError,
	})
}

func (s *service) handleEvent(ctx context.Context, socket *realtime.Socket, principal *auth.Principal, event ClientEvent) error {
	switch {
	case event.Type == "join":
		if err := crews.RequireMember(s.DB.WithContext(ctx), event.CrewID, principal.User.ID); err != nil {
			return err
		}
		socket.JoinCrew(event.CrewID)
		// Counting after JoinCrew leaves no redaction that is neither counted nor delivered.
		redactionCount, err := s.countRedactions(ctx, event.CrewID)
		if err != nil {
			return err
		}
		socket.SendEvent(JoinedEvent{Type: "joined", CrewID: event.CrewID, RedactionCount: redactionCount})
	case event.Type == "message:send" && event.MessageID != uuid.Nil:
		message, err := s.sendMessage(ctx, principal, event.CrewID, event.MessageID, event.Text)
		if err != nil {
			return err
		}
		socket.SendEvent(MessageNewEvent{Type: "message:new", Message: message})
	default:
		return apierror.New(apierror.InvalidRequest, "type must be join, or message:send with a messageId")
	}
	return nil
}

// describeSocket adds the socket and the schemas of its frames to the OpenAPI file.
func describeSocket(document *huma.OpenAPI) {
	registry := document.Components.Schemas
	serverEvent := &huma.Schema{}
	for _, event := range []any{
		JoinedEvent{}, MessageNewEvent{}, MessageHiddenEvent{}, ErrorEvent{}, crews.CrewChangedEvent{}, realtime.HeartbeatEvent{},
	} {
		serverEvent.OneOf = append(serverEvent.OneOf, registry.Schema(reflect.TypeOf(event), true, ""))
	}
	buildContent := func(schema *huma.Schema) map[string]*huma.MediaType {
		return map[string]*huma.MediaType{"application/json": {Schema: schema}}
	}
	document.AddOperation(&huma.Operation{
		OperationID: "openSocket", Method: http.MethodGet, Path: socketPath,
		Summary: "Open the chat WebSocket",
		RequestBody: &huma.RequestBody{
			Description: "Each text frame from the client.",
			Content:     buildContent(registry.Schema(reflect.TypeFor[ClientEvent](), true, "")),
		},
		Responses: map[string]*huma.Response{
			"101": {Description: "Each text frame from the server.", Content: buildContent(serverEvent)},
		},
	})
}
